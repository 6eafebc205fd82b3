import { useController } from 'react-hook-form';
import { ChipGroup } from '../Chip';
import { Segments } from '../Segments';
import { Field } from './Field';

/** Chips, or with `segments` a segmented control, bound to one field of a form. */
export function FormChoice({ form, name, label, hint, segments, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const Choice = segments ? Segments : ChipGroup;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choice label={label} value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}
