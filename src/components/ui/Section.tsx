import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the title line, or below it when both do not fit. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, subtitle, action, children, testID }: SectionProps) {
  return (
    <Column testID={testID}>
      <Row wrap justify="space-between">
        <Column gap="none" style={action ? styles.textsBesideAction : styles.texts}>
          <Text variant="subheading" role="heading" aria-level={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  // The remainder always fits an icon button, so only a wider action can wrap.
  textsBesideAction: { maxWidth: '77%' },
});
