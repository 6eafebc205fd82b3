import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space } from '../theme/tokens';
import { createRowLayout } from './rowLayout';

// The default, 21, keeps three times the rows to draw again whenever their data changes.
export const SCREENS_DRAWN = 7;

const keyOf = (row) => row.key;

/**
 * The scroller of a `Page` or `Sheet` that has a `list`: its children, then those of the rows that
 * are near the screen, then the footer. A `list` is:
 * - `rows`, elements whose keys no other list of the page has. One that is far from the screen is
 *   unmounted, so keep its state outside it.
 * - `rowHeight` and `top`, which is how far down the screen the rows start. Both are low guesses,
 *   which serve until the real ones are measured, and decide how many rows the first paint has.
 * - `footer`, a node.
 * - `gaps`: `{above, between, below}` the rows, where they differ from the page's own.
 * - `name`, if tabs put one list in the place of another.
 */
export function LongList({ list, contentContainerStyle, children, ...props }) {
  const { name, rows = [], rowHeight = sizes.row, top = 0, footer, gaps } = list;
  const { above = space.lg, between = space.lg, below = space.lg } = gaps ?? {};
  const { height } = useWindowDimensions();
  const rowsIn = (room) => Math.max(1, Math.ceil(room / (rowHeight + between)));
  const [layout] = useState(createRowLayout);
  const first = rowsIn(height - top);
  // Left to itself, a FlatList draws as many of the new rows at once as it had of the old.
  const swapped = useDeferredValue(name) !== name;
  const inSight = () => rowsIn(Math.min(height, height - layout.topOnScreen(top)));
  // A footer that the rows push off the screen need not hold up the first paint.
  const footerWaits = useDeferredValue(false, true) && rows.length >= first;
  return (
    <FlatList
      data={swapped ? rows.slice(0, inSight()) : rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View onLayout={layout.measureRow(item.key)}>{item}</View>}
      getItemLayout={(data, index) => layout.of(data, index, { top, rowHeight, between })}
      initialNumToRender={first}
      maxToRenderPerBatch={rowsIn(height / 2)}
      onScroll={layout.follow}
      windowSize={SCREENS_DRAWN}
      // Android would take the footer's field off the screen, and its focus with it.
      removeClippedSubviews={false}
      contentContainerStyle={[contentContainerStyle, { gap: between }]}
      ListHeaderComponent={
        <View onLayout={layout.measureHead} style={styles.parts}>
          {children}
        </View>
      }
      ListHeaderComponentStyle={{ marginBottom: rows.length > 0 ? above - between : 0 }}
      ListFooterComponent={footer && !footerWaits ? <>{footer}</> : null}
      ListFooterComponentStyle={[styles.parts, { marginTop: below - between }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ parts: { gap: space.lg } });
