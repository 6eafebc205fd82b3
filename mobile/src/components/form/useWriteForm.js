import { useRef, useState } from 'react';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { errorText } from '../../api/errors';

/**
 * react-hook-form over one of the rules' schemas and a `useWrite`, plus `submit`, `busy` and
 * `failure`. The server's complaints land on their fields. Whatever has no field is the `failure`,
 * for `<Failure error={form.failure} onRetry={form.submit} />`.
 * - `prepare(values)` turns the cleaned values into the write's input.
 * - `fieldOf` gives the field for an error code: `{too_soon: 'proposedAt'}`.
 * - `onSaved(reply, values)` runs after a success.
 */
export function useWriteForm({
  schema,
  write,
  prepare = (values) => values,
  fieldOf = {},
  onSaved,
  ...options
}) {
  const form = useForm({ resolver: yupResolver(schema), ...options });
  const [failure, setFailure] = useState(null);
  const sending = useRef(false);

  function show(error) {
    const field = fieldOf[error.code];
    const complaints = Object.entries(field ? { [field]: errorText(error) } : (error.fields ?? {}));
    const placed = complaints.filter(([name]) => name in form.getValues());
    placed.forEach(([name, message], index) =>
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    if (placed.length === 0) setFailure(error);
  }

  const send = (values) =>
    write.mutateAsync(prepare(values)).then((reply) => onSaved?.(reply, values), show);

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setFailure(null);
    await form
      .handleSubmit(send)()
      .finally(() => (sending.current = false));
  }

  return { ...form, submit, failure, busy: form.formState.isSubmitting };
}
