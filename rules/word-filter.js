import { problem } from './problems.js';
import { isFiltered } from './schemas/fields.js';
import { fold, wordsOf } from './text.js';

// An apostrophe ends a word here, so that "idiot's" holds "idiot" and "he'll" does not hold "hell".
const wordsIn = (text) => wordsOf(fold(text).replaceAll("'", ' '));

/**
 * From the operator's words and phrases, makes `problemsIn(schema, input)`. That gives the problem
 * of each field that holds one of them whole, or null.
 */
export function createWordFilter(entries) {
  const phrases = entries.map(wordsIn).filter((words) => words.length > 0);
  const banned = new Set(phrases.map((words) => words.join(' ')));
  const lengths = [...new Set(phrases.map((words) => words.length))];

  function bannedIn(text) {
    const words = wordsIn(text);
    return words
      .flatMap((_, start) => lengths.map((length) => words.slice(start, start + length).join(' ')))
      .find((phrase) => banned.has(phrase));
  }

  return function problemsIn(schema, input) {
    if (banned.size === 0) return null;
    const problems = Object.entries(input).flatMap(([name, value]) => {
      if (!value || !isFiltered(schema.fields[name])) return [];
      const word = [value].flat().map(bannedIn).find(Boolean);
      return word ? [[name, problem('banned_word', { word })]] : [];
    });
    return problems.length > 0 ? Object.fromEntries(problems) : null;
  };
}
