import { useRef } from 'react';
import { isRetryable } from '../../api/errors';
import { useDiscardGuard } from './useDiscardGuard';
import { useWriteForm } from './useWriteForm';

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/**
 * A screen's `useWriteForm` that creates a record from `blank`, or edits `record` and sends only
 * what changed. It asks before unsaved work is left; `unsaved` adds whatever is not in a field.
 */
export function useRecordForm({ schema, record, blank, save, unsaved, onSaved, ...options }) {
  // A save with no answer may have gone through, so its fields go again even if changed back.
  const inDoubt = useRef([]);
  const mutateAsync = (fields) =>
    save(fields).catch((error) => {
      if (isRetryable(error)) inDoubt.current = Object.keys(fields);
      throw error;
    });

  const form = useWriteForm({
    schema,
    defaultValues: blank,
    // The form may open on a kept copy. Fields not yet touched follow the fresh one.
    values: record && pick(record, Object.keys(schema.fields)),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    write: { mutateAsync },
    prepare: (values) =>
      record ? pick(values, [...Object.keys(dirtyFields), ...inDoubt.current]) : values,
    onSaved(saved) {
      release();
      onSaved(saved);
    },
    ...options,
  });
  const { dirtyFields } = form.formState;
  const release = useDiscardGuard(Boolean(unsaved) || Object.keys(dirtyFields).length > 0);
  return form;
}
