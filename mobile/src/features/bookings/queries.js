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

/** Takes `{startAt, teamId, price, currency}`. */
export const useBook = (groundId) =>
  useWrite({
    ...bookingWrite(groundId),
    send: (data) => ({ method: 'post', url: '/bookings', data: { groundId, ...data } }),
  });

/** Takes `{reason?}`. */
export const useCancelBooking = ({ id, groundId }) =>
  useWrite({
    ...bookingWrite(groundId),
    send: (data) => ({ method: 'post', url: `/bookings/${id}/cancel`, data }),
  });
