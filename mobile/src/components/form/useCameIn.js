import { useState } from 'react';
import { isSame, pick } from './values';

/**
 * The part of `useWriteForm` that notices a save made elsewhere. `names` are the fields of `current`
 * that have changed since the user saw them, and `contested` those of them that the user changed too.
 */
export function useCameIn(form, { current = {}, together = [], follows }) {
  const [seen, setSeen] = useState(current);
  // The user's own save comes back as a change too, perhaps before its reply or instead of it.
  const [sent, setSent] = useState([]);

  const changed = Object.keys(current).filter((name) => !isSame(current[name], seen[name]));
  const isOwn = (name) =>
    [form.getValues(), ...sent].some((own) => name in own && isSame(own[name], current[name]));
  const groupOf = (name) => (together.includes(name) ? together : [name]);
  const { dirtyFields } = form.formState;
  const isTyped = (name) => groupOf(name).some((each) => dirtyFields[each]);

  const known = changed.filter((name) => isOwn(name) || (follows?.(name) && !isTyped(name)));
  if (known.length > 0) setSeen({ ...seen, ...pick(current, known) });
  const names = changed.filter((name) => !known.includes(name));

  /** Starts again from `current`, with what was typed over it if `keepTyped`. */
  function catchUp(keepTyped) {
    const typed = { ...form.getValues() };
    const fields = names.flatMap(groupOf).filter((name) => name in typed);
    const kept = keepTyped ? fields.filter(isTyped) : [];
    for (const name of fields) form.resetField(name, { defaultValue: current[name] });
    for (const name of kept) form.setValue(name, typed[name], { shouldDirty: true });
    setSeen(current);
    setSent([]);
  }

  function noteSent(cleaned) {
    const own = [form.getValues(), cleaned].map((values) =>
      pick(values, Object.keys(values).filter(isTyped)),
    );
    setSent((earlier) => [...earlier, ...own]);
  }

  return { seen, names, contested: names.filter(isTyped), catchUp, noteSent };
}
