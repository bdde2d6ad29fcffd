import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { useTranslation } from '../../hooks/useTranslation';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DestinationList } from './DestinationList';

/** The destination list whose rows open the detail screen. */
export function DestinationDirectory({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DestinationList
      canListHidden
      header={
        <Column gap="lg" style={styles.header}>
          {header}
          <View>
            <Text variant="subheading" role="heading" aria-level={2}>
              {t('destinations.listTitle')}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('destinations.listHint')}
            </Text>
          </View>
        </Column>
      }
      onSelect={(destinationId) => navigation.navigate('DestinationDetail', { destinationId })}
      onCreate={(name) => navigation.navigate('DestinationCreate', name ? { name } : undefined)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xxs },
});
