import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fromWallClock, toWallClock } from '#rules/time.js';
import { colors, sizes, space, type } from '../../theme/tokens';
import { getZone, serverNow } from '../../utils/clock';
import { formatWhen } from '../../utils/time';
import { DateTimeInput } from '../DateTimeInput';
import { savedHint } from './CameIn';
import { Field, FieldBox } from './Field';

const BLANK = { date: '', time: '' };

const toValue = ({ date, time }) => (date && time ? fromWallClock(date, time, getZone()) : null);

/** A date and a time in the deployment's zone, bound to a field that holds an instant or null. */
export function FormDateTime({ form, name, label, hint, allowsPast }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  // Half an entry is not an instant yet, so it waits here.
  const [entered, setEntered] = useState(BLANK);
  const value = field.value || null;
  const stored = value ? toWallClock(value, getZone()) : BLANK;
  const shown = toValue(entered) === value ? entered : stored;
  const saved = savedHint(t, form, name, (instant) => formatWhen(instant, serverNow()));

  const input = (mode, minimum) => (
    <FieldBox invalid={fieldState.invalid} style={styles[mode]}>
      <DateTimeInput
        mode={mode}
        label={t(`common.${mode}`)}
        value={shown[mode]}
        minimum={minimum}
        textStyle={styles.text}
        onChange={(part) => {
          const next = { ...shown, [mode]: part };
          setEntered(next);
          field.onChange(toValue(next));
        }}
      />
    </FieldBox>
  );
  return (
    <Field label={label} hint={saved ?? hint} error={fieldState.error?.message}>
      <View style={styles.pair}>
        {input('date', allowsPast ? undefined : toWallClock(serverNow(), getZone()).date)}
        {input('time')}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 1, flexBasis: sizes.dateField },
  time: { flexGrow: 1, flexBasis: sizes.timeField },
  text: { ...type.input, color: colors.text },
});
