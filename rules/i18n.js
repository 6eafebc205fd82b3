import { en } from './locales/en.js';
import { formatMoney } from './money.js';
import { formatBand } from './prices.js';
import { contained } from './text.js';
import { inZone } from './time.js';

export const TIME_FORMATS = {
  dateTime: 'ddd D MMM, HH:mm',
  date: 'ddd D MMM',
  time: 'HH:mm',
};

/**
 * Starts an i18next instance with the shared text, plus `text` of the caller's own. A string can
 * show an instant in the deployment's zone as `{{startAt, dateTime}}`, `date` or `time`.
 * `{{price, money}}` shows an amount in the `currency` beside it, and `{{x, band}}` names a price band.
 */
export function initI18n(i18n, { getZone, text = {}, ...options }) {
  i18n.init({
    lng: 'en',
    resources: { en: { translation: { ...en, ...text } } },
    initAsync: false,
    // Keeps a name from disturbing its sentence. Whoever makes HTML escapes the whole string.
    interpolation: { escape: (value) => contained(String(value)) },
    ...options,
  });
  for (const [name, format] of Object.entries(TIME_FORMATS)) {
    i18n.services.formatter.add(name, (instant) => inZone(instant, getZone()).format(format));
  }
  i18n.services.formatter.add('money', (amount, _, { currency }) => formatMoney(amount, currency));
  i18n.services.formatter.add('band', formatBand);
  return i18n;
}

// Params go under `replace`, where none of them can be mistaken for an option of i18next's.
export const describeProblem = (t, { code, params }) => t(`problems.${code}`, { replace: params });
