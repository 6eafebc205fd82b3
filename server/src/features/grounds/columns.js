import { parseContact } from '#rules/contacts.js';
import { toMinor, whyTooFine } from '#rules/money.js';
import { whyNotPinAt } from '#rules/pins.js';
import { whyBandsOverlap } from '#rules/prices.js';
import { problem } from '#rules/problems.js';
import { slotsOfPlainDay } from '#rules/slots.js';
import { fold, searchKeyOf } from '#rules/text.js';
import { enforce } from '../../services/refusal.js';
import { placeIdsOf, townsOfProvince } from '../places/queries.js';

const AS_THEY_ARE = [
  'name',
  'address',
  'lat',
  'lng',
  'openTime',
  'closeTime',
  'slotMinutes',
  'currency',
  'active',
];

// A phone's JavaScript engine may lack this list, so the app leaves the check to the server.
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const whyNotCurrency = (currency, local) =>
  CURRENCIES.has(currency) || currency === local
    ? null
    : problem('unknown_currency', { currency, local: local ?? 'USD' });

function phoneOf(typed, country) {
  if (!typed) return null;
  const contact = parseContact(typed, country);
  enforce(contact?.channel !== 'sms' && problem('bad_ground_phone'), 'phone');
  return contact.address;
}

function pricesOf(ground) {
  const minor = (amount, field) => {
    enforce(whyTooFine(amount, ground.currency), field);
    return toMinor(amount, ground.currency);
  };
  const stored = ({ price, ...when }) => ({ ...when, priceMinor: minor(price, 'prices') });
  enforce(whyBandsOverlap(ground), 'prices');
  return {
    priceMinor: minor(ground.pricePerSlot, 'pricePerSlot'),
    prices: JSON.stringify(ground.prices.map(stored)),
  };
}

/**
 * Checks a ground as `changes` would leave it, and gives its row. A pin or currency is checked only
 * when it changes, so that one stored without the check never stands in the way of another edit.
 */
export async function toColumns(db, before, changes, config) {
  const ground = { ...before, ...changes };
  const isChanged = (...fields) => fields.some((field) => ground[field] !== before[field]);
  if (isChanged('currency')) enforce(whyNotCurrency(ground.currency, config.currency), 'currency');
  const prices = pricesOf(ground);
  enforce(slotsOfPlainDay(ground).length === 0 && problem('no_slots'), 'slotMinutes');
  const placeIds = await placeIdsOf(db, ground.cityId);
  if (isChanged('lat', 'lng', 'cityId')) {
    const towns = await townsOfProvince(db, placeIds.provinceId);
    const city = towns.find(({ id }) => id === ground.cityId);
    enforce(whyNotPinAt(ground, city, towns), 'lat');
  }
  return {
    ...Object.fromEntries(AS_THEY_ARE.map((field) => [field, ground[field]])),
    ...placeIds,
    ...prices,
    phone: isChanged('phone') ? phoneOf(ground.phone, config.country) : ground.phone,
    nameKey: fold(ground.name),
    searchKey: searchKeyOf(ground.name, ground.address),
    sports: ground.sports.join(),
  };
}
