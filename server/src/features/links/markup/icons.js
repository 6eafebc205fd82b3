import { html } from '../../../http/page.js';

const TICK = 'm8 12 3 3 5-6';
const HANDS = 'M12 7v5l3 2';

// What is drawn inside a circle, for each answer and each group of a line-up.
const MARKS = {
  yes: TICK,
  placed: TICK,
  maybe: 'M9.5 9.5a2.5 2.5 0 1 1 4 2c-1 .7-1.5 1-1.5 2M12 17v.1',
  no: 'm9 9 6 6m0-6-6 6',
  waiting: HANDS,
  none: HANDS,
};

// prettier-ignore
export const icon = (kind) =>
  html`<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="${MARKS[kind]}"/></svg>`;

/** A sentence in the colour, and with the icon, of one of those. */
export const note = (kind, text, role = 'note') =>
  html`<p class="note ${kind}" role="${role}">${icon(kind)}${text}</p>`;
