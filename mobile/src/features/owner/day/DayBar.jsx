import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDate } from '#rules/schemas/fields.js';
import { addDays, inZone } from '#rules/time.js';
import { rangeOf } from '#rules/totals.js';
import { Button } from '../../../components/Button';
import { DateTimeInput } from '../../../components/DateTimeInput';
import { FieldBox } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { colors, sizes, space, type } from '../../../theme/tokens';
import { dateOf, formatDate } from '../../grounds/days';

/** "Today", "25 Feb – 3 Mar" or "March 2030" */
function formatPeriod(period, { from, to }, now) {
  if (period === 'day') return formatDate(from, now);
  const [first, last, today] = [from, to, dateOf(now)].map((date) => inZone(date, 'UTC'));
  if (period === 'month') return first.format('MMMM YYYY');
  const ending = last.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY';
  return `${first.format('D MMM')} – ${last.format(ending)}`;
}

/** Steps a day, or another `period`, at a time, or opens any date. */
export function DayBar({ period = 'day', date, now, onChange }) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(null);
  const range = rangeOf(period, date);
  const day = formatPeriod(period, range, now);
  function open(chosen) {
    setPicked(null);
    onChange(chosen);
  }
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t(`daySheet.previous.${period}`)}
        onPress={() => onChange(addDays(range.from, -1))}
      />
      <Button
        compact
        variant="neutral"
        icon="calendar-blank-outline"
        title={day}
        label={t('daySheet.change', { day })}
        onPress={() => setPicked(date)}
        style={styles.day}
      />
      <IconButton
        icon="chevron-right"
        label={t(`daySheet.next.${period}`)}
        onPress={() => onChange(addDays(range.to, 1))}
      />
      <Sheet visible={picked !== null} title={t('daySheet.pick')} onClose={() => setPicked(null)}>
        <FieldBox>
          <DateTimeInput
            mode="date"
            label={t('common.date')}
            value={picked}
            onChange={setPicked}
            textStyle={styles.input}
          />
        </FieldBox>
        <Button
          title={t('daySheet.show')}
          disabled={!isDate(picked)}
          onPress={() => open(picked)}
        />
        <Button variant="secondary" title={t('common.today')} onPress={() => open(dateOf(now))} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: space.md,
  },
  day: { flex: 1 },
  input: { ...type.input, color: colors.text },
});
