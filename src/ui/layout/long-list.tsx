import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { SIZES } from '../theme/tokens';

interface RowLayout {
  length: number;
  offset: number;
}

interface LongListProps<T> extends Pick<FlatListProps<T>, 'ListEmptyComponent' | 'ListFooterComponent'> {
  rows: readonly T[];
  getKey: (row: T) => string;
  /** A row's height and offset at the default text size. Both grow with the system's text size. */
  getRowLayout: (index: number) => RowLayout;
  /** The row must fill the height that it is given. */
  renderRow: (row: T) => ReactElement;
  /** Content of any height above the rows, which scrolls away with them. */
  header?: ReactElement;
  /** The list returns to its top whenever this changes. */
  scrollResetKey?: unknown;
  /** Whenever this changes, the list scrolls just far enough to show the row that has this key. */
  scrollTargetKey?: string;
}

/** A virtualized list whose rows have known heights, so that its cost does not depend on its length. */
export function LongList<T>({
  rows,
  getKey,
  getRowLayout,
  renderRow,
  header,
  scrollResetKey,
  scrollTargetKey,
  ...listProps
}: LongListProps<T>): ReactElement {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMeasured = viewportHeight > 0;
  const scrollOffset = useRef(0);
  const listRef = useRef<FlatList<T>>(null);

  function getItemLayout(_rows: unknown, index: number): RowLayout & { index: number } {
    const { length, offset } = getRowLayout(index);
    return { index, length: length * scale, offset: headerHeight + offset * scale };
  }

  const scrollToRow = useEffectEvent((key: string) => {
    const index = rows.findIndex((row) => getKey(row) === key);
    if (index === -1) return;
    const { offset: rowTop, length } = getItemLayout(rows, index);
    const offset = Math.min(rowTop, Math.max(scrollOffset.current, rowTop + length - viewportHeight));
    listRef.current?.scrollToOffset({ offset, animated: false });
  });

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  useEffect(() => {
    if (isMeasured && scrollTargetKey !== undefined) scrollToRow(scrollTargetKey);
  }, [isMeasured, scrollTargetKey]);

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      // A browser measures 0 while another screen covers the list.
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height || viewportHeight)}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      ListHeaderComponent={
        header && (
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
        )
      }
      data={rows}
      keyExtractor={getKey}
      getItemLayout={getItemLayout}
      renderItem={({ item, index }) => (
        <View style={{ height: getItemLayout(rows, index).length }}>{renderRow(item)}</View>
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: SIZES.column, alignSelf: 'center' },
});
