import { useRef } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { byStart } from '#rules/day-sheet.js';
import { HOUR, inZone, minus } from '#rules/time.js';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE, sizes, space } from '../../../theme/tokens';
import { getZone } from '../../../utils/clock';
import { formatTime } from '../../../utils/time';
import { dateOf } from '../../grounds/days';
import { Cell } from './Cell';
import { labelledStarts, offsetsOf, shortNamesOf } from './layout';
import { useLinkedScroll } from './useLinkedScroll';

const SMALL = { variant: 'caption', maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

/** Time down the side and courts across, both kept in sight. Its children follow the last row. */
export function Grid({ courts, date, now, onPressCell, onPressCourt, children }) {
  const [heads, columns] = useLinkedScroll();
  const rows = useRef(null);
  const hasOpened = useRef(false);
  const paddingBottom = useSafeAreaInsets().bottom + space.huge;
  const room = useWindowDimensions().width - sizes.day - space.md;
  const width = Math.max(room / courts.length, sizes.court);

  const cells = courts.flatMap((court) => court.cells);
  const offsets = offsetsOf(cells);
  const height = Math.max(...offsets.values());
  const names = shortNamesOf(courts);
  const otherDay = (instant) =>
    dateOf(instant) !== date && inZone(instant, getZone()).format('D MMM');

  // Today opens at the hour just gone. Any other day skips small hours that only a later court has.
  function scrollToStart() {
    if (hasOpened.current) return;
    hasOpened.current = true;
    const [first] = [courts[0].cells[0], ...cells.filter(({ booking }) => booking)].sort(byStart);
    const start = date === dateOf(now) ? minus(now, HOUR) : first.startAt;
    const passed = [...offsets].filter(([edge]) => edge <= start).map(([, y]) => y);
    rows.current.scrollTo({ y: Math.max(0, ...passed), animated: false });
  }

  return (
    <>
      <ScrollView {...heads} showsHorizontalScrollIndicator={false} style={styles.heads}>
        {courts.map((court) => (
          <Tappable
            key={court.id}
            label={court.name}
            onPress={() => onPressCourt(court)}
            style={[styles.head, { width }]}
          >
            <Text variant="label" center>
              {names.get(court.id)}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
      <ScrollView
        ref={rows}
        // A past day may have no cell that takes focus, and a keyboard must still scroll it.
        tabIndex={0}
        onContentSizeChange={scrollToStart}
        contentContainerStyle={{ paddingBottom }}
      >
        <View style={styles.sheet}>
          <View aria-hidden style={styles.times}>
            {labelledStarts(cells, offsets).map((startAt) => (
              <View key={startAt} style={[styles.time, { top: offsets.get(startAt) }]}>
                <Text {...SMALL} color="secondary">
                  {formatTime(startAt)}
                </Text>
                {otherDay(startAt) && (
                  <Text {...SMALL} color="accent">
                    {otherDay(startAt)}
                  </Text>
                )}
              </View>
            ))}
          </View>
          <ScrollView {...columns}>
            {courts.map((court) => (
              <View key={court.id} style={{ width, height }}>
                {court.cells.map((cell) => (
                  <Cell
                    key={cell.startAt}
                    cell={cell}
                    court={court}
                    offsets={offsets}
                    day={otherDay(cell.startAt)}
                    now={now}
                    onPress={() => onPressCell(court, cell)}
                  />
                ))}
              </View>
            ))}
          </ScrollView>
        </View>
        <View style={styles.below}>{children}</View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  heads: { flexGrow: 0, flexShrink: 0, marginLeft: sizes.day, marginRight: space.md },
  head: { justifyContent: 'center', paddingRight: space.xs, paddingVertical: space.xs },
  sheet: { flexDirection: 'row', marginRight: space.md },
  times: { width: sizes.day },
  time: { position: 'absolute', left: sizes.gutter },
  below: { padding: sizes.gutter },
});
