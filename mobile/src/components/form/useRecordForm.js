import { useEffect, useEffectEvent, useState } from 'react';
import { isRetryable } from '../../api/errors';
import { useDiscardGuard, useSaveState } from './useDiscardGuard';
import { useWriteForm } from './useWriteForm';
import { isSame, pick } from './values';

/**
 * A screen's `useWriteForm` for one record, which asks before unsaved work is left.
 * - With a `record`, `save(fields)` gets only what changed, so it cannot undo another's edit.
 *   `afterSave(saved)` then does what is not in a field, and `unsaved` says that there is some.
 *   `savedApart` says that the screen has sent something else by itself, which leaving won't undo.
 * - With none, it starts from `blank` and sends through `creation`, a `useCreation`.
 *   Fields not yet touched follow `offered`.
 * It adds `saveState`, as `useSaveState` gives it, the creation's `unconfirmed`, and `allowLeaving()`
 * for work that was saved some other way.
 */
export function useRecordForm({
  schema,
  record,
  blank,
  offered,
  creation,
  save,
  afterSave,
  unsaved,
  savedApart,
  onSaved,
  ...options
}) {
  // A save with no answer may have gone through, so its fields go again even if changed back.
  const [inDoubt, setInDoubt] = useState(null);
  const [lastOutcome, setLastOutcome] = useState('unsaved');
  const current = record && pick(record, Object.keys(schema.fields));
  // The field with the cursor in it stays as it is, though nothing has been typed there yet.
  const [held, setHeld] = useState(null);
  const followed = current ?? offered;
  const hold = (name) => setHeld(followed && name ? { [name]: followed[name] } : null);

  /** The server has these fields, so those not typed in since are no longer changes. */
  function takeAsSaved({ typed }, saved) {
    for (const [name, value] of Object.entries(typed)) {
      if (isSame(form.getValues(name), value)) form.resetField(name, { defaultValue: saved[name] });
    }
    setInDoubt(null);
    setLastOutcome('partly');
  }

  async function edit(fields) {
    const names = Object.keys(fields);
    const sent = names.length > 0 && {
      fields,
      typed: pick(form.getValues(), names),
      before: record,
    };
    const saved = await save(fields).catch((error) => {
      if (sent && isRetryable(error)) setInDoubt(sent);
      throw error;
    });
    try {
      await afterSave?.(saved);
    } catch (error) {
      if (sent) takeAsSaved(sent, saved);
      else if (lastOutcome === 'unsaved' && isRetryable(error)) setLastOutcome('unanswered');
      throw error;
    }
    return saved;
  }

  function finish(saved) {
    release();
    onSaved(saved);
  }

  const changedNames = () => Object.keys({ ...dirtyFields, ...inDoubt?.fields });
  const form = useWriteForm({
    schema,
    defaultValues: blank,
    // The form may open on a kept copy. Fields not yet touched follow the fresh one.
    values: followed && { ...followed, ...held },
    current: current ?? undefined,
    partial: true,
    follows: (name) => !held || !(name in held),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepSubmitCount: true },
    ...(record
      ? {
          write: { mutateAsync: edit },
          prepare: (all) => pick(all, changedNames()),
          onSaved: finish,
        }
      : { write: creation }),
    ...options,
  });
  const { dirtyFields } = form.formState;
  // Once the user has seen the newer value, there is nothing to hold back.
  const isSeen = (name) => !isSame(held[name], form.seen[name]);
  if (record && held && Object.keys(held).some(isSeen)) setHeld(null);

  const { created, unconfirmed } = creation ?? {};
  const onCreated = useEffectEvent(finish);
  useEffect(() => {
    if (created) onCreated(created);
  }, [created]);

  // Only the reply was lost: a later read shows that the server has the fields.
  const arrived =
    Boolean(inDoubt) &&
    record !== inDoubt.before &&
    Object.entries(inDoubt.fields).every(([name, value]) => isSame(record[name], value));
  const onArrived = useEffectEvent(() => takeAsSaved(inDoubt, record));
  useEffect(() => {
    if (arrived) onArrived();
  }, [arrived]);

  const changed = Boolean(unsaved) || changedNames().length > 0;
  const progress = {
    busy: form.busy,
    outcome: inDoubt || unconfirmed ? 'unanswered' : savedApart ? 'partly' : lastOutcome,
  };
  const release = useDiscardGuard(changed, progress);
  return {
    ...form,
    hold,
    unconfirmed,
    allowLeaving: release,
    saveState: useSaveState(changed, progress),
  };
}
