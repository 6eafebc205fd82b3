import { keepPreviousData } from '@tanstack/react-query';
import { keys } from '../../../api/keys';
import { usePagedRead, useRead } from '../../../api/read';
import { useWrite } from '../../../api/write';

const items = (reply) => reply.items;

export const useDaySheet = (date) =>
  useRead([...keys.bookings, 'day', date], '/owner/day', { params: { date } });

export const useCustomers = (q) =>
  useRead([...keys.bookings, 'customers', q], '/owner/customers', {
    params: { q },
    select: items,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

export const useBarred = () => usePagedRead([...keys.bookings, 'barred'], '/owner/barred');

/** The times of a ground's bookings and blocks that are not over. */
export const useBusy = (groundId) =>
  useRead([...keys.ground(groundId), 'busy'], `/grounds/${groundId}/busy`, { select: items });

export const useBookByPhone = (groundId) =>
  useWrite({
    send: (data) => ({ method: 'post', url: '/owner/bookings', data }),
    creates: true,
    changes: { ground: groundId },
  });
