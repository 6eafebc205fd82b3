import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { WEEKDAYS, formatDays, priceRangeOf, pricesOfDay } from '#rules/prices.js';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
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
  const { t } = useTranslation();
  if (!priceRangeOf(ground).varies) return null;
  return (
    <Section title={t('grounds.weekPrices')}>
      <Card>
        {alikeDays(ground).map(({ days, lines }, index) => (
          <View key={days[0]} style={[styles.group, index > 0 && styles.ruled]}>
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
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.sm },
  ruled: {
    paddingTop: space.md,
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
