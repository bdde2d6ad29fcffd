import { StyleSheet, View, type FlatListProps } from 'react-native';

import { spacing } from '../../config/tokens';
import { VirtualList } from '../ui/VirtualList';

function Separator() {
  return <View style={styles.separator} />;
}

export function CardList<Item>(props: FlatListProps<Item>) {
  return <VirtualList hasMargins ItemSeparatorComponent={Separator} {...props} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
