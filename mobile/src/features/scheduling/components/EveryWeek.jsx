import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEEKS_AHEAD } from '#rules/series.js';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { formatTime, formatWeekday } from '../../../utils/time';

/** "Every Saturday at 07:00" */
export const rhythmText = (t, startAt) =>
  t('newMatch.weekly.rhythm', { weekday: formatWeekday(startAt), time: formatTime(startAt) });

/** The switch for the form's `repeat`, which says what it will do. A booking holds one week only. */
export function EveryWeek({ form, startAt, booked }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'repeat' });
  const isOn = Boolean(field.value);
  return (
    <Card variant="rows" highlighted={isOn}>
      <SwitchRow
        icon="calendar-sync"
        title={t('newMatch.weekly.title')}
        subtitle={isOn && startAt ? rhythmText(t, startAt) : t('newMatch.weekly.off')}
        value={isOn}
        onChange={(on) => field.onChange(on ? 'weekly' : null)}
      />
      {isOn && (
        <Text variant="caption" color="secondary" style={styles.note}>
          {t('newMatch.weekly.on', { weeks: WEEKS_AHEAD })}
        </Text>
      )}
      {isOn && booked && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t('newMatch.weekly.oneBooked')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: space.md } });
