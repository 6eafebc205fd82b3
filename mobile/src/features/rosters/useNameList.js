import { useMemo, useState } from 'react';
import { consequencesOf } from '#rules/consequences.js';
import { MAX_LENGTH } from '#rules/limits.js';
import { previewNameList } from '#rules/name-list.js';
import { problem } from '#rules/problems.js';
import { whyNoRoom } from '#rules/roster.js';
import { charCount } from '#rules/text.js';

const TOO_LONG = problem('too_long', { max: MAX_LENGTH.nameList });

/** A tick belongs to a name and the doubt that was shown with it, so editing other lines keeps it. */
function withKeys(entries) {
  const counts = new Map();
  return entries.map((entry) => {
    const said = `${entry.doubt} ${entry.name}`;
    counts.set(said, (counts.get(said) ?? 0) + 1);
    return { ...entry, key: `${counts.get(said)} ${said}` };
  });
}

/** Typed or pasted `text` as `rows` to tick, against the live roster. A doubtful row starts unticked. */
export function useNameList({ members }) {
  const [text, setText] = useState('');
  const [choices, setChoices] = useState({});
  const textProblem = charCount(text) > MAX_LENGTH.nameList ? TOO_LONG : null;
  const entries = useMemo(
    () => (textProblem ? [] : withKeys(previewNameList(text, members))),
    [text, textProblem, members],
  );
  const rows = entries.map((entry) => {
    const ticked = choices[entry.key] ?? !entry.doubt;
    const toggle = () => setChoices((old) => ({ ...old, [entry.key]: !ticked }));
    return { ...entry, ticked, toggle };
  });
  const displayNames = rows.filter(({ ticked }) => ticked).map(({ name }) => name);
  return {
    text,
    setText,
    textProblem,
    rows,
    count: displayNames.length,
    noRoom: whyNoRoom(members.length, displayNames.length),
    input: () => ({ displayNames, shown: consequencesOf.addingNames(members, displayNames) }),
  };
}
