import {
  arrayOf,
  boolean,
  extend,
  integer,
  maybeString,
  number,
  shape,
  string,
} from '../../http/shapes.js';
import { personShape, placeFields } from '../users/shapes.js';

const span = { startAt: string, endAt: string };

export const groundShape = shape({
  id: string,
  ownerId: string,
  name: string,
  sports: arrayOf(string),
  address: string,
  lat: number,
  lng: number,
  ...placeFields,
  photos: arrayOf(string),
  openTime: string,
  closeTime: string,
  slotMinutes: integer,
  pricePerSlot: string,
  prices: arrayOf(shape({ days: arrayOf(integer), from: string, to: string, price: string })),
  phone: maybeString,
  currency: string,
  active: boolean,
  hiddenAt: maybeString,
  // In a list filtered by date: the first slot that is free.
  freeSlot: shape(span),
  // For the owner: how many bookings closing the ground would cancel.
  futureBookingCount: integer,
  // Only for someone whom the owner has barred, and not in a list.
  barred: boolean,
});

export const pinShape = shape({ id: string, lat: number, lng: number });

export const blockShape = shape({ id: string, groundId: string, ...span, reason: maybeString });

export const slotShape = shape({
  ...span,
  price: string,
  currency: string,
  free: boolean,
  // The user's own booking or, for the owner, anyone's.
  bookingId: string,
  // For the owner only.
  block: blockShape,
});

/** A booking as its match shows it. */
export const matchBookingShape = shape({
  id: string,
  groundId: string,
  groundName: string,
  ownerId: string,
  userId: string,
  teamId: string,
  ...span,
  status: string,
  bookedByName: maybeString,
  // Of one that was left behind: how many more of the viewer's own the later weeks have left.
  laterCount: integer,
});

export const bookingShape = shape({
  id: string,
  groundId: string,
  groundName: string,
  address: string,
  photoUrl: maybeString,
  ownerId: string,
  // Null for a phone booking, which only the owner can read.
  userId: maybeString,
  teamId: maybeString,
  teamName: maybeString,
  ...span,
  price: string,
  currency: string,
  status: string,
  cancelReason: maybeString,
  // With `cancelled_by_owner`: it was the operator who cancelled it, by hiding the ground.
  cancelledByOperator: boolean,
  createdAt: string,
  bookedByName: maybeString,
  // For the team's members: the match that it holds, or the one that was moved or cancelled without it.
  matchId: maybeString,
  leftByMatchId: maybeString,
  // Whether the viewer could schedule the team's match from it now. Home leaves this out.
  canAskSquad: boolean,
  // For the owner only.
  booker: extend(personShape, {
    userId: maybeString,
    contact: maybeString,
    noShows: integer,
    barred: boolean,
  }),
  outcome: maybeString,
  customerName: maybeString,
  customerPhone: maybeString,
  weeklyId: maybeString,
});

export const customerShape = shape({ customerName: string, customerPhone: maybeString });

export const busyShape = shape({ kind: string, ...span });

/** It holds a booking or a block, or else is a free slot with its price. */
const cellShape = shape({ ...span, booking: bookingShape, block: blockShape, price: string });

export const daySheetShape = shape({
  courts: arrayOf(
    shape({
      id: string,
      name: string,
      active: boolean,
      currency: string,
      cells: arrayOf(cellShape),
    }),
  ),
  cancelled: arrayOf(bookingShape),
});
