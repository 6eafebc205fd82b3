import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { parse } from '#rules/schemas/parse.js';
import { isRetryable } from '../../../api/errors';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { isSame } from '../../../components/form/values';

/**
 * A sheet's `useWriteForm` for some fields of a match. It starts from `current` as that is when the
 * sheet opens, with anything `suggested` over it, and nothing that arrives later disturbs it.
 * `save(fields)` gets only what changed, with the `scope`; the fields named `together` go as one.
 * With no change, the scope `following` sends them all, which hands this week's on to the rest.
 * With a `version` in `current`, any news stops the save, and `save` is to send `seen.version`.
 * It adds `isChanged(name)`, `hasChanges`, `scope` and `close`, which asks before work is lost.
 * While a save `isUnanswered`, a change that arrives may be that save's own.
 */
export function useEditForm({ schema, current, suggested, together = [], save, onClose }) {
  const [offered] = useState(suggested);
  // What the server may hold since the sheet opened goes again, even if it was changed back.
  const [inDoubt, setInDoubt] = useState([]);
  const { version, ...stored } = current;
  const names = Object.keys(stored);

  function cleaned(name, typed) {
    const { value } = parse(schema.pick([name]), { [name]: typed });
    return value ? value[name] : typed;
  }
  const differs = (name, values, from) =>
    inDoubt.includes(name) || !isSame(cleaned(name, values[name]), cleaned(name, from[name]));

  async function send(values) {
    const sent = { ...form.getValues() };
    const changed = names.filter((name) => differs(name, sent, before));
    if (together.some((name) => changed.includes(name))) changed.push(...together);
    const copies = changed.length === 0 && values.scope === 'following';
    const due = copies ? names : changed;
    if (due.length === 0) return onClose();
    // What is handed on is this week's as it stands, which may be newer than the sheet.
    const valueOf = (name) => (copies ? cleaned(name, current[name]) : values[name]) ?? null;
    const fields = Object.fromEntries(due.map((name) => [name, valueOf(name)]));
    const doubt = () => setInDoubt((earlier) => [...earlier, ...due]);
    await save({ ...fields, scope: values.scope }).catch((error) => {
      if (isRetryable(error)) doubt();
      throw error;
    });
    // Whatever was typed while it was on its way is still to be saved.
    const isAll = Object.keys(sent).every((name) => isSame(sent[name], form.getValues(name)));
    return isAll ? onClose() : doubt();
  }

  const form = useWriteForm({
    schema,
    defaultValues: { ...stored, ...offered, scope: 'this' },
    current,
    together,
    partial: version === undefined,
    write: { mutateAsync: send },
  });
  const before = form.seen;
  const start = { ...before, ...offered };
  const typed = useWatch({ control: form.control });
  const isChanged = (name) => differs(name, typed, before);
  const isUnsaved = form.busy || names.some((name) => differs(name, typed, start));
  const close = useCloseGuard(isUnsaved, onClose, form);
  const isUnanswered = form.busy || Boolean(form.failure && isRetryable(form.failure));
  return {
    ...form,
    isUnanswered,
    isChanged,
    hasChanges: names.some(isChanged),
    scope: typed.scope,
    close,
  };
}
