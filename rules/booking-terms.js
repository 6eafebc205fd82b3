import { toMinor } from './money.js';
import { priceOfSlot } from './prices.js';
import { problem } from './problems.js';
import { MINUTE, msBetween } from './time.js';

// Nobody books on terms that they never saw. A term that a request leaves out is not checked.

export function whyLengthDiffers(ground, { startAt, endAt }, zone) {
  const { slotMinutes: minutes, currency } = ground;
  return !endAt || msBetween(startAt, endAt) === minutes * MINUTE
    ? null
    : problem('slot_changed', { minutes, price: priceOfSlot(ground, startAt, zone), currency });
}

export function whyPriceDiffers(price, currency, shown) {
  const isSame =
    (!shown.price || toMinor(shown.price, currency) === toMinor(price, currency)) &&
    (!shown.currency || shown.currency === currency);
  return isSame ? null : problem('price_changed', { price, currency });
}

/** `busy` is what takes up any part of the slot. */
export function whyHeldAlready(busy, userId) {
  const own = busy.find((span) => span.kind === 'booking' && span.userId === userId);
  return own
    ? problem('slot_yours', { bookingId: own.id, startAt: own.startAt, endAt: own.endAt })
    : null;
}
