import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { WEEKDAYS, formatDays, pricesOfDay } from '#rules/prices.js';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';

/** The week's prices, with the days that cost the same together. */
function alikeDays(ground) {
  const groups = new Map();
  for (const day of WEEKDAYS) {
    const lines = pricesOfDay(ground, day).map(({ from, to, price }) => [
      `${from}–${to}`,
      formatMoney(price, ground.currency),
    ]);
    const key = lines.join();
    groups.set(key, { lines, days: [...(groups.get(key)?.days ?? []), day] });
  }
  return Array.from(groups.values());
}

/** What a slot costs through the week, at a ground with price bands. */
export function WeekPrices({ ground }) {
  return alikeDays(ground).map(({ days, lines }) => (
    <View key={days[0]} style={styles.group}>
      <Text variant="label" style={styles.days}>
        {formatDays(days)}
      </Text>
      <View style={styles.lines}>
        {lines.map(([hours, price]) => (
          <View key={hours} style={styles.line}>
            <Text variant="label" color="secondary">
              {hours}
            </Text>
            <Text variant="label">{price}</Text>
          </View>
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: sizes.hairline,
    borderColor: colors.line,
  },
  days: { flex: 1 },
  lines: { flex: 2, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
