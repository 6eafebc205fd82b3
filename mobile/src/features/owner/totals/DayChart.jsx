import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { inZone } from '#rules/time.js';
import { datesIn } from '#rules/totals.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, sizes, space, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { formatDate } from '../../grounds/days';
import { Bar, mostBooked } from './Bar';

const WEEK = 7;

/** A bar for each of `days`, in its place among the dates of `range`. */
export function DayChart({ range, days, currency, now }) {
  const { t } = useTranslation();
  const dates = datesIn(range);
  const most = mostBooked(days);
  const isWeek = dates.length <= WEEK;
  // A month has room for one label a week.
  const step = isWeek ? 1 : WEEK;
  const spoken = days.map((day) => t('totals.bar', { ...day, day: formatDate(day.date, now) }));
  return (
    <Card accessible role="img" aria-label={spoken.join('. ')} style={styles.card}>
      <Text variant="caption" color="secondary">
        {formatMoney(most, currency)}
      </Text>
      <View style={styles.plot}>
        {dates.map((date) => {
          const day = days.find((each) => each.date === date);
          return (
            <View key={date} style={[styles.column, isWeek && styles.roomy]}>
              {day && <Bar upright booked={day.booked} paid={day.paid} most={most} />}
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {dates
          .filter((_, index) => index % step === 0)
          .map((date, index) => (
            <View key={date} style={{ flex: Math.min(step, dates.length - index * step) }}>
              <Text
                variant="caption"
                color="secondary"
                center={isWeek}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={styles.tick}
              >
                {inZone(date, 'UTC').format(isWeek ? 'ddd' : 'D')}
              </Text>
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  plot: {
    flexDirection: 'row',
    height: sizes.chart,
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.fieldLine,
  },
  column: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: sizes.hairline },
  roomy: { paddingHorizontal: space.xs },
  axis: { flexDirection: 'row' },
  tick: { minWidth: space.xl },
});
