import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { savedHint } from './CameIn';
import { TextField } from './TextField';

/** A `TextField` bound to one field of a form. */
export function FormText({ form, name, hint, onChangeText, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        form.hold?.(null);
        onChangeText?.(text);
      }}
      onFocus={() => form.hold?.(name)}
      onBlur={() => {
        field.onBlur();
        form.hold?.(null);
      }}
      hint={savedHint(t, form, name) ?? hint}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
