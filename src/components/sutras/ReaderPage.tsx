import { useCallback, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { indexAtOffset, placeAt, type Line } from '@/lib/sutras';
import { markOf, savePlace } from '@/stores/reading';
import { ReaderLine, type Page } from './ReaderLine';

const SAVE_EVERY_MS = 50;

interface Props {
  page: Page;
  lines: Line[];
  height: number;
  /** Follows the last line. */
  closing: ReactElement;
}

/** Opens at the saved place when it mounts, and saves the place as it scrolls. */
export function ReaderPage({ page, lines, height, closing }: Props): ReactElement {
  const { id } = page.sutra;
  const [first] = useState(() => indexAtOffset(lines, markOf(id).offset));
  const hasLeftTop = useRef(false);
  const last = lines[lines.length - 1];

  const renderLine = useCallback<ListRenderItem<Line>>(
    ({ item, index }) => (
      <ReaderLine page={page} line={item} until={lines[index + 1]?.start ?? Infinity} />
    ),
    [page, lines],
  );

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A browser reports the top for a page that was hidden or closed just after it scrolled.
    if (nativeEvent.layoutMeasurement.height === 0) return;
    const { y } = nativeEvent.contentOffset;
    // A phone may report the top before the list has moved to the saved line.
    if (y > 0) hasLeftTop.current = true;
    if (hasLeftTop.current) savePlace(id, placeAt(lines, y, markOf(id).offset));
  }

  return (
    <FlatList
      role="document"
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ start }) => String(start)}
      getItemLayout={(_, index) => ({
        index,
        offset: lines[index].top,
        length: lines[index].height,
      })}
      initialScrollIndex={first}
      initialNumToRender={
        lines.findLastIndex(({ top }) => top < lines[first].top + height) - first + 1
      }
      windowSize={7}
      maxToRenderPerBatch={20}
      scrollEventThrottle={SAVE_EVERY_MS}
      onScroll={follow}
      onScrollEndDrag={follow}
      onMomentumScrollEnd={follow}
      // A stray tap on the status bar would lose the place.
      scrollsToTop={false}
      ListFooterComponent={closing}
      // Tall enough for any line to reach the top, where the place is read.
      ListFooterComponentStyle={{ minHeight: height - last.height }}
    />
  );
}
