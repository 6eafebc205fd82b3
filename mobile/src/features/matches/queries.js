import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { useWrite } from '../../api/write';

export const useMatch = (id) => useRead(keys.match(id), `/matches/${id}`);

/** Every write to a match is answered with the match as it now stands. */
const useMatchWrite = (id, send) =>
  useWrite({
    send,
    stores: () => keys.match(id),
    refreshes: [keys.match(id), keys.home, keys.anyTeam],
  });

/** Takes `{teamId, state, note}`. */
export const useAnswer = (id) =>
  useMatchWrite(id, (data) => ({ method: 'put', url: `/matches/${id}/availability`, data }));

/** Takes `{teamId, ready}`. */
export const useSetReady = (id) =>
  useMatchWrite(id, ({ teamId, ready }) => ({
    url: `/matches/${id}/ready`,
    ...(ready ? { method: 'post', data: { teamId } } : { method: 'delete', params: { teamId } }),
  }));

export const useEnterScore = (id) =>
  useMatchWrite(id, (data) => ({ method: 'post', url: `/matches/${id}/result`, data }));
