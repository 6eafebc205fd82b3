import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors, sizes, type } from '../../theme/tokens';
import { DateTimeInput } from '../DateTimeInput';
import { Field, FieldBox } from './Field';

/** A date or a time of day, as `mode` says, bound to a field. Two share a `FieldPair`. */
export function FormWallClock({ form, name, label, mode, minimum, onChange }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} error={fieldState.error?.message} style={styles[mode]}>
      <FieldBox invalid={fieldState.invalid}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={field.value}
          minimum={minimum}
          textStyle={styles.text}
          onChange={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: sizes.dateField },
  time: { flexGrow: 1, flexBasis: sizes.timeField },
  text: { ...type.input, color: colors.text },
});
