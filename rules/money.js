import { problem } from './problems.js';

// Money is a decimal string in the API and whole minor units in the database: never a float.

// ISO 4217's exceptions to two decimal places.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const decimalsOf = (currency) =>
  NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

/** Null if the amount is finer than the currency's smallest unit. */
export function toMinor(amount, currency) {
  const decimals = decimalsOf(currency);
  const [whole, fraction = ''] = amount.split('.');
  // "1.500" is a thousand and a half to many people, so it is never read as 1.50.
  if (fraction.length > decimals && !/^0{1,2}$/.test(fraction)) return null;
  return Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

export const whyTooFine = (amount, currency) =>
  amount && toMinor(amount, currency) === null
    ? problem('price_too_fine', { currency, decimals: decimalsOf(currency) })
    : null;

export function fromMinor(minor, currency) {
  const decimals = decimalsOf(currency);
  const digits = String(minor).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** For people: "NPR 1,500", with decimals only where they say something. */
export function formatMoney(amount, currency) {
  const [whole, fraction = ''] = amount.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${currency} ${grouped}${/[1-9]/.test(fraction) ? `.${fraction}` : ''}`;
}

/** For a field: "1500", as a person would type it. */
export const asTyped = (amount) => amount?.replace(/\.0+$/, '') ?? '';
