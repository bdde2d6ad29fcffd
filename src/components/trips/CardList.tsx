import { StyleSheet, View, type FlatListProps } from 'react-native';

import { spacing } from '../../config/tokens';
import { VirtualList } from '../ui/VirtualList';

/** The cards that fill a phone's screen, with one heading. */
const FIRST_FRAME_ITEM_COUNT = 7;

function Separator() {
  return <View style={styles.separator} />;
}

export function CardList<Item>(props: FlatListProps<Item>) {
  return (
    <VirtualList
      hasMargins
      initialNumToRender={FIRST_FRAME_ITEM_COUNT}
      ItemSeparatorComponent={Separator}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
