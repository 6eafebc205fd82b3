// Control and format characters, but for the two joiners that scripts and emoji are written with.
const UNSAFE = /(?!\u200c|\u200d)[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** A user's text on one line, with whatever a terminal might obey spelled out. */
export const printable = (text) =>
  text.replace(UNSAFE, (character) => `\\u{${character.codePointAt(0).toString(16)}}`);

/** Each line goes behind a bar, so that none can pass for the command's own. */
export const quoted = (text) =>
  text
    .split('\n')
    .map((line) => `    | ${printable(line)}`)
    .join('\n');
