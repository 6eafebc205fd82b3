import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { DateTimeInput } from '../../../components/DateTimeInput';
import { Filter } from '../../../components/Filter';
import { Field, FieldBox } from '../../../components/form/Field';
import { colors, type } from '../../../theme/tokens';
import { serverNow } from '../../../utils/clock';
import { dateOf, formatDate } from '../days';
import { DayStrip } from './DayStrip';

/** A `date` with a free slot, at a `time` if there is one. `onChange` gets both. */
export function WhenFilter({ date, time, onChange }) {
  const { t } = useTranslation();
  const day = date && formatDate(date, serverNow());
  return (
    <Filter
      label={t('grounds.when')}
      icon="calendar-clock"
      any={t('grounds.anyTime')}
      value={time ? t('common.dayAndTime', { day, time }) : day}
    >
      {(close) => (
        <Chooser
          initial={{ date: date ?? dateOf(serverNow()), time }}
          onChoose={(when) => {
            close();
            onChange(when);
          }}
        />
      )}
    </Filter>
  );
}

function Chooser({ initial, onChoose }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initial.date);
  const [time, setTime] = useState(initial.time);
  return (
    <>
      <DayStrip value={date} onChange={setDate} />
      <Field label={t('common.time')} hint={t('grounds.timeHint')}>
        <FieldBox>
          <DateTimeInput
            mode="time"
            label={t('common.time')}
            value={time}
            onChange={setTime}
            textStyle={styles.time}
          />
        </FieldBox>
      </Field>
      <Button title={t('grounds.show')} onPress={() => onChoose({ date, time: time || null })} />
      <Button
        variant="quiet"
        title={t('grounds.anyTime')}
        onPress={() => onChoose({ date: null, time: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({ time: { ...type.input, color: colors.text } });
