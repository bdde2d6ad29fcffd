import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { DestinationList } from './DestinationList';

/** The destination list whose rows open the detail screen. */
export function DestinationDirectory({ header }: { header: ReactNode }) {
  const navigation = useNavigation();
  return (
    <DestinationList
      canManage
      header={<View style={styles.header}>{header}</View>}
      onSelect={(destinationId) => navigation.navigate('DestinationDetail', { destinationId })}
      onCreate={(name) => navigation.navigate('DestinationCreate', name ? { name } : undefined)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xxs },
});
