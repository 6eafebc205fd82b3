import { ANY } from '../../api/changes';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';

const bookingKey = (id) => [...keys.bookings, 'one', id];

const bookingWrite = (groundId) => ({
  creates: true,
  stores: (booking) => bookingKey(booking.id),
  changes: { booking: ANY, ground: groundId, match: ANY },
});

export const useBookings = (tab) =>
  usePagedRead([...keys.bookings, 'mine', tab], '/bookings', { params: { tab } });

/** Waits while there is no `id`. */
export const useBooking = (id) =>
  useRead(bookingKey(id), `/bookings/${id}`, { enabled: Boolean(id) });

/** Takes `{startAt, endAt, teamId, matchId, price, currency}`. */
export const useBook = (groundId) =>
  useWrite({
    ...bookingWrite(groundId),
    send: (data) => ({ method: 'post', url: '/bookings', data: { groundId, ...data } }),
  });

/** Takes `{reason?, scope?}`. */
export const useCancelBooking = ({ id, groundId }) =>
  useWrite({
    ...bookingWrite(groundId),
    send: (data) => ({ method: 'post', url: `/bookings/${id}/cancel`, data }),
  });

/** Takes `{id, endAt, price, currency, scope}`, and moves that booking to where its match has gone. */
export const useMoveBooking = () =>
  useWrite({
    ...bookingWrite(ANY),
    send: ({ id, ...data }) => ({ method: 'post', url: `/bookings/${id}/move`, data }),
  });

/** The match that a slot is being booked for. Waits while there is no `id`. */
export const useMatchToBook = (id) =>
  useRead(keys.match(id), `/matches/${id}`, { enabled: Boolean(id) });

/** For the owner. Takes `{outcome}`. */
export const useMarkOutcome = (id) =>
  useWrite({
    send: (data) => ({ method: 'patch', url: `/bookings/${id}`, data }),
    stores: () => bookingKey(id),
    changes: { booking: id },
  });

/** For an owner. Takes whether the player is to be barred. */
export const useBar = (userId, options) =>
  useWrite({
    send: (barred) => ({ method: barred ? 'put' : 'delete', url: `/owner/barred/${userId}` }),
    changes: { booking: ANY },
    ...options,
  });
