import { FlatList, type FlatListProps } from 'react-native';

import { sizes } from '../../config/tokens';
import { useBottomInset } from '../../hooks/useBottomInset';

/** The rows that fill a phone's screen. */
const FIRST_FRAME_ROW_COUNT = 10;
/** In screen heights, the visible one included. */
const WINDOW_SIZE = 5;
/** Small batches of off-screen rows leave the JavaScript thread free for a press. */
const ROWS_PER_BATCH = 5;

/** Fills a `Screen` with `isScrollable={false}` and stays clear of the tab bar. */
export function VirtualList<Item>({
  hasMargins,
  ...props
}: FlatListProps<Item> & { hasMargins?: boolean }) {
  const paddingBottom = useBottomInset();
  return (
    <FlatList
      initialNumToRender={FIRST_FRAME_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={ROWS_PER_BATCH}
      contentContainerStyle={{
        paddingHorizontal: hasMargins ? sizes.screenMargin : 0,
        paddingBottom,
      }}
      {...props}
    />
  );
}
