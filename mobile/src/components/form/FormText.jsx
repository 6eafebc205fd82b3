import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A `TextField` bound to one field of a form. */
export function FormText({ form, name, onChangeText, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
