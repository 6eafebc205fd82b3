import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useWrite } from '../../api/write';

// An address is as good as a password for what it shows, so it stays off the disk.
const SECRET = { meta: { persist: false } };

export const useFeedAddress = () => useRead(keys.calendar('feed'), '/me/calendar', SECRET);

export const useMatchAddress = (matchId) =>
  useRead(keys.calendar(matchId), `/matches/${matchId}/calendar`, SECRET);

export const useResetFeed = () =>
  useWrite({
    send: () => ({ method: 'post', url: '/me/calendar/reset' }),
    stores: () => keys.calendar('feed'),
  });
