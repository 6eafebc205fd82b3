import { memoize } from './memoize.js';
import { problem } from './problems.js';
import { wordsOf } from './text.js';

// A "name" is a player whom a leader put on the roster, and who has no account.

export const isName = (member) => member.hasAccount === false;
export const namesIn = (members) => members.filter(isName);
export const accountsIn = (members) => members.filter((member) => !isName(member));

/** Why `userId` is no name on this roster, to be corrected or replaced. */
export function whyNotName(members, userId) {
  const member = members.find((each) => each.userId === userId);
  if (!member) return problem('name_gone');
  return isName(member) ? null : problem('has_account');
}

// A pasted list is held against the whole roster at each letter typed.
const spelling = memoize((text) => wordsOf(text).join(' ') || text);

/** Whether two names differ in no more than case, accents and punctuation. */
export const isSameName = (a, b) => spelling(a) === spelling(b);

const SHORTEST_STEM = 3;
// Bikash and Vikas, or Deepak and Dipak, are one name in two people's romanisation.
const bySound = (word) =>
  word
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/[vw]/g, 'b')
    .replace(/(?<=[a-z])h/g, '')
    .replace(/(.)\1/gu, '$1');
const soundsOf = memoize((text) =>
  wordsOf(text)
    .filter((word) => !/^\d+$/.test(word))
    .map(bySound),
);

/** 1 for the same word, less for a shortened one, and little for an initial. */
function closeness(a, b) {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (!long.startsWith(short)) return 0;
  if (short === long && short.length > 1) return 1;
  return short.length >= SHORTEST_STEM ? 0.7 : 0.2;
}

/** A name's first word decides whether it is `likely` them, as many players share a surname. */
function likeness(name, { displayName, username }) {
  const theirs = soundsOf(`${displayName} ${username ?? ''}`);
  const [first = 0, ...rest] = soundsOf(name).map((word) =>
    Math.max(0, ...theirs.map((each) => closeness(word, each))),
  );
  const isSame = isSameName(name, displayName);
  const score = rest.reduce((sum, each) => sum + each - 0.1, 2 * first + Number(isSame));
  return { score, likely: isSame || first > 0.5 || rest.filter((each) => each === 1).length > 1 };
}

const likeliestFirst = (a, b) => b.likely - a.likely || b.score - a.score;

/** The roster's names that `person` might be, the likeliest first, each with `likely`. */
export const namesFor = (members, person) =>
  namesIn(members)
    .map((name) => ({ ...name, ...likeness(name.displayName, person) }))
    .sort(likeliestFirst);

/** Which of `people` a name most likely means, if any. */
export const likeliestOf = (people, name) =>
  people
    .map((person) => ({ ...person, ...likeness(name, person) }))
    .sort(likeliestFirst)
    .find(({ likely }) => likely);

/** Approving many at once leaves such a person waiting, or they would be on the roster twice. */
export const resemblesName = (members, person) =>
  namesFor(members, person).some(({ likely }) => likely);
