import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { useBottomInset } from '../../hooks/useBottomInset';

/** With FlashList's default, a trip inserted at the top would appear above the viewport. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualised list of cards within the screen margins, clear of the tab bar. Remount it when `data`
 * stops being empty: on a hidden screen FlashList measures rows as 0, after which its estimated row
 * height can be negative and it renders no first row.
 */
export function CardList<Item>(props: FlashListProps<Item>) {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
