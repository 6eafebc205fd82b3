import { readFileSync } from 'node:fs';
import { KEEP_CLOSED_REPORTS, SIGN_IN } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { SetupError } from '../../config.js';
import { html } from '../../http/page.js';
import { KEEP_IDEMPOTENCY_KEYS, KEEP_NOTICES } from '../pruning/prune.js';
import { policyPage } from './frame.js';

const DAYS_KEPT = {
  sessionDays: SIGN_IN.tokenLifetime / DAY,
  noticeDays: KEEP_NOTICES / DAY,
  reportDays: KEEP_CLOSED_REPORTS / DAY,
  requestDays: KEEP_IDEMPOTENCY_KEYS / DAY,
};

/** A line that starts with `#` is a heading, and a blank line ends a paragraph. */
const layOut = (text) =>
  text
    .split(/^(#.*)$|\n\s*\n/m)
    .map((block) => block?.trim())
    .filter(Boolean)
    .map((block) =>
      block.startsWith('#')
        ? html`<h2 dir="auto">${block.replace(/^#+\s*/, '')}</h2>`
        : html`<p dir="auto">${block}</p>`,
    );

function readOperatorsFile(name, file) {
  const setting = `${name.toUpperCase()}_FILE`;
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    throw new SetupError(`${setting} must be a UTF-8 file that can be read (${error.code}).`);
  }
  if (!text.trim()) throw new SetupError(`${setting} names an empty file.`);
  return text;
}

/** The page of `terms` or `privacy`: the operator's own if there is one. */
export function documentPage(context, name) {
  const { config, t } = context;
  const file = config.policyFiles[name];
  const text = file ? readOperatorsFile(name, file) : t(`policies.${name}.text`, DAYS_KEPT);
  if (file && /\.html?$/i.test(file)) return text;
  return policyPage(context, t(`policies.${name}.title`), layOut(text));
}
