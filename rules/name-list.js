import { MAX_LENGTH } from './limits.js';
import { isSameName, likeliestOf } from './names.js';
import { SPORTS } from './sports.js';
import { charCount, contained, withAsciiDigits } from './text.js';

// Reads a list of players as people post one in a group chat.

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
// What a chat app puts before each copied message: "[07:15, 06/01/2030] Sita: ".
const SENDER = /^\[[^\]]*\p{Nd}[^\]]*\][^:]*:/u;
const DRAWN_NUMBER = /(?:\p{Nd}\ufe0f?\u20e3)+|[🔟\p{No}]/gu;
// Emoji, ticks and what joins them. A joiner between letters is part of a word.
const PICTURE = /(?:[\p{So}\p{Extended_Pictographic}\p{Emoji_Modifier}√]|\ufe0f)\u200d?/gu;
const UNSEEN = /[\u200b\u200e\u200f\u2060\ufeff]/g;
const NEXT_NUMBER = /\s(?=\p{Nd}{1,2}[.)]\s*\p{L})/u;
const MARKER = /^(?:[(#]?\p{Nd}{1,3}(?:\s*[.):।\-–—]+(?!\p{Nd})|\s|$|(?=\p{L}))|[-–—•·‣◦>]|\*\s)/u;
const PLACE = /^\p{Nd}+[.)](?!\p{Nd})/u;
const SEPARATOR = /[,;،，、\t]|\s(?:&|and)\s/u;
const REMARK =
  /\(\s*(?:paid|in|ok|confirmed|maybe|late)\s*\)|\s[-–—]\s.*|\spaid\s*$|\+\s*\p{Nd}\s*$|\+?\p{Nd}[\p{Nd} -]{6,}/giu;
// Signs at either end, except the dot after an initial.
const EDGES = /^[^\p{L}\p{N}("“]+|(?!(?<=\p{Lu})\.)[^\p{L}\p{M}\p{N})"”\p{Join_Control}]+$/gu;
// A time, a date, a price, a link or a question: what is said around a list.
const CHATTER = /\d[:./]\d|\d\s*(?:[ap]\.?m\b|baje|बजे)|\b\d{3,4}\b|:\/\/|\?|:[\s*_]*$/i;
const OCCASION = new RegExp(
  `\\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|players|${SPORTS.join('|')})\\b`,
  'i',
);
const MOST_WORDS = 5;

const linesOf = (pasted) =>
  contained(pasted)
    .replace(UNSEEN, '')
    .split(LINE_BREAK)
    .map((line) =>
      line.replace(SENDER, '').replace(DRAWN_NUMBER, ' 1. ').replace(PICTURE, ' ').trim(),
    )
    .flatMap((line) => line.split(NEXT_NUMBER))
    .map((line) => line.replace(/^[*_~]+(?=\S)/, '').trim());

const tidy = (text) =>
  text
    .replace(/[*_~]+(?=\s|$)/g, '')
    .replace(/\s+/g, ' ')
    .replace(EDGES, '');

function readLine(line, isList) {
  const isMarked = MARKER.test(line);
  const text = line
    .replace(MARKER, '')
    // "Coming: Hari, Sita"
    .replace(/^[^:,]*\D:(?=.*,)/, '')
    .replace(REMARK, ' ');
  const names = text.split(SEPARATOR).map(tidy);
  // A bare number may start "7 am", where a number with its dot is a place in the list.
  const isChatter = !PLACE.test(line) && CHATTER.test(withAsciiDigits(line.replace(REMARK, ' ')));
  const isWordy = names.some((name) => name.split(' ').length > MOST_WORDS);
  const isAside = isChatter || (!isMarked && (isList || isWordy || OCCASION.test(text)));
  return (isAside ? [tidy(line)] : names).map((name) => ({ name, isAside }));
}

/** Each `name` in pasted text. A heading or a remark is there too, whole, with `isAside`. */
export function readNameList(pasted) {
  const lines = linesOf(pasted);
  const isList = lines.filter((line) => MARKER.test(line)).length > 1;
  return lines.flatMap((line) => readLine(line, isList)).filter(({ name }) => /\p{L}/u.test(name));
}

/**
 * The pasted names, each with the `doubt` about adding it, if any: tooLong, aside, repeated, or
 * onRoster or lookAlike with that `member`.
 */
export function previewNameList(pasted, members) {
  const entries = readNameList(pasted);
  const isListed = ({ displayName }, among) =>
    among.some(({ name }) => isSameName(name, displayName));
  // Someone who is listed under their full name is not also the "Hari" on another line.
  const unlisted = members.filter((member) => !isListed(member, entries));

  function doubtAbout({ name, isAside }, index) {
    if (charCount(name) > MAX_LENGTH.name) return { doubt: 'tooLong' };
    const same = members.find(({ displayName }) => isSameName(name, displayName));
    if (same) return { doubt: 'onRoster', member: same };
    if (isAside) return { doubt: 'aside' };
    if (isListed({ displayName: name }, entries.slice(0, index))) return { doubt: 'repeated' };
    const member = likeliestOf(unlisted, name);
    return member ? { doubt: 'lookAlike', member } : { doubt: null };
  }
  return entries.map((entry, index) => ({ name: entry.name, ...doubtAbout(entry, index) }));
}
