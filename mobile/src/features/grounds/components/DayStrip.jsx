import { useRef } from 'react';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BOOKING_DAYS } from '#rules/bookings.js';
import { addDays } from '#rules/time.js';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { serverNow } from '../../../utils/clock';
import { dateOf, formatDate } from '../days';

/** One `YYYY-MM-DD` among those from `from` (today) to the last that can be booked. */
export function DayStrip({ value, onChange, from }) {
  const { t } = useTranslation();
  const strip = useRef(null);
  const now = serverNow();
  const today = dateOf(now);
  const last = addDays(today, BOOKING_DAYS);
  const dates = [];
  for (let date = from ?? today; date <= last; date = addDays(date, 1)) dates.push(date);

  // Starts with the chosen day in view, and the one before it.
  function reveal(width) {
    const before = Math.max(0, dates.indexOf(value) - 1);
    strip.current.scrollTo({ x: (width / dates.length) * before, animated: false });
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('common.date')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={reveal}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => {
        const day = moment.utc(date);
        const chosen = date === value;
        const small = { variant: 'caption', color: chosen ? 'accent' : 'secondary' };
        return (
          <Tappable
            key={date}
            role="radio"
            label={formatDate(date, now)}
            aria-checked={chosen}
            onPress={() => onChange(date)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Text {...small}>{date === today ? t('common.today') : day.format('ddd')}</Text>
            <Text variant="title" color={chosen ? 'accent' : 'text'}>
              {day.format('D')}
            </Text>
            <Text {...small}>{day.format('MMM')}</Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  days: { gap: space.sm, paddingHorizontal: sizes.gutter },
  day: {
    minWidth: sizes.day,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
