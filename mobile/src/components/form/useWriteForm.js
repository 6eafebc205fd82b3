import { useRef, useState } from 'react';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { errorText, isRetryable } from '../../api/errors';
import { revealFirstError } from '../RevealingScroll';
import { useCameIn } from './useCameIn';
import { pick } from './values';

/**
 * react-hook-form over one of the rules' schemas and a `useWrite`, plus `submit`, `busy` and
 * `failure`. The server's complaints land on their fields. Whatever has no field is the `failure`,
 * for `<Failure error={form.failure} onRetry={form.submit} />`. The first of either is scrolled to.
 * - `prepare(values)` turns the cleaned values into the write's input.
 * - `fieldOf` gives the field for an error code: `{too_soon: 'proposedAt'}`.
 * - `onSaved(reply, values)` runs after a success.
 * - `current` is the edited record's fields as they now stand, with its `version` if it has one. The
 *   form starts from them, and a later change disturbs nothing: it sets `cameIn`, for `<CameIn>`,
 *   and nothing is sent until the user has answered that. `seen` is what they last saw, so send
 *   `form.seen.version`. Fields named `together` count as one.
 * - `partial` says that the write sends only what the user changed, so news of other fields need not
 *   stop it. `follows(name)` says that a field keeps up by itself while untouched.
 */
export function useWriteForm({
  schema,
  write,
  prepare = (values) => values,
  fieldOf = {},
  onSaved,
  current,
  together,
  partial,
  follows,
  ...options
}) {
  const { version: _, ...defaultValues } = current ?? {};
  const form = useForm({
    resolver: yupResolver(schema),
    shouldFocusError: false,
    defaultValues,
    ...options,
  });
  const [failure, setFailure] = useState(null);
  const sending = useRef(false);
  const busy = form.formState.isSubmitting;

  const news = useCameIn(form, { current, together, follows });
  const [stopped, setStopped] = useState(false);
  // A new version alone may be this form's own save, whose reply is on its way or was lost.
  const inDoubt = busy || Boolean(failure && isRetryable(failure));
  const hasNews = news.names.some((name) => name !== 'version' || !inDoubt);
  const isContested = news.contested.length > 0;
  function catchUp(keepTyped) {
    news.catchUp(keepTyped);
    setStopped(false);
    setFailure(null);
  }
  const cameIn = hasNews
    ? {
        values: pick(current, news.names),
        isContested,
        stopped,
        takeLatest: () => catchUp(false),
        keepMine: () => catchUp(true),
      }
    : null;

  function show(error) {
    const field = fieldOf[error.code];
    const complaints = Object.entries(field ? { [field]: errorText(error) } : (error.fields ?? {}));
    const placed = complaints.filter(([name]) => name in form.getValues());
    for (const [name, message] of placed) form.setError(name, { type: 'server', message });
    if (placed.length === 0) setFailure(error);
  }

  async function submit() {
    if (sending.current) return;
    if (partial ? isContested : hasNews) {
      setStopped(true);
      return revealFirstError();
    }
    sending.current = true;
    setFailure(null);
    let isSaved = false;
    const send = (values) => {
      if (current) news.noteSent(values);
      return write.mutateAsync(prepare(values)).then((reply) => {
        isSaved = true;
        return onSaved?.(reply, values);
      }, show);
    };
    await form
      .handleSubmit(send)()
      .finally(() => (sending.current = false));
    if (!isSaved) revealFirstError();
  }

  return { ...form, submit, failure, busy, cameIn, seen: news.seen };
}
