import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface HelpArticleProps {
  question: string;
  answer: string;
  isInitiallyExpanded: boolean;
}

export function HelpArticle({ question, answer, isInitiallyExpanded }: HelpArticleProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={styles.article} testID="help-article">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Text color="textMuted" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: spacing.md },
  header: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.md },
});
