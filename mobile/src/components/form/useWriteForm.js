import { useRef, useState } from 'react';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { errorText } from '../../api/errors';
import { revealFirstError } from '../RevealingScroll';

/**
 * react-hook-form over one of the rules' schemas and a `useWrite`, plus `submit`, `busy` and
 * `failure`. The server's complaints land on their fields. Whatever has no field is the `failure`,
 * for `<Failure error={form.failure} onRetry={form.submit} />`. The first of either is scrolled to.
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
  const form = useForm({ resolver: yupResolver(schema), shouldFocusError: false, ...options });
  const [failure, setFailure] = useState(null);
  const sending = useRef(false);

  function show(error) {
    const field = fieldOf[error.code];
    const complaints = Object.entries(field ? { [field]: errorText(error) } : (error.fields ?? {}));
    const placed = complaints.filter(([name]) => name in form.getValues());
    for (const [name, message] of placed) form.setError(name, { type: 'server', message });
    if (placed.length === 0) setFailure(error);
  }

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setFailure(null);
    let isSaved = false;
    const send = (values) =>
      write.mutateAsync(prepare(values)).then((reply) => {
        isSaved = true;
        return onSaved?.(reply, values);
      }, show);
    await form
      .handleSubmit(send)()
      .finally(() => (sending.current = false));
    if (!isSaved) revealFirstError();
  }

  return { ...form, submit, failure, busy: form.formState.isSubmitting };
}
