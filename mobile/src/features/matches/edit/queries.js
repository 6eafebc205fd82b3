import { ANY } from '../../../api/changes';
import { keys } from '../../../api/keys';
import { useWrite } from '../../../api/write';

/** Each also takes a `scope`, with which it reaches the later weeks of a series. */
const useEdit = (id, method, path, options) =>
  useWrite({
    send: (data) => ({ method, url: `/matches/${id}${path}`, data }),
    stores: () => keys.match(id),
    changes: { match: ANY },
    ...options,
  });

/** Takes `{teamId, version, startAt?, groundId?, locationText?}`. */
export const useMoveMatch = (id) => useEdit(id, 'post', '/move', { creates: true });

/** Takes `{step, version}`. The server knows a repeat by its version, so it needs no key. */
export const useMoveStep = (id) =>
  useWrite({
    send: ({ step, ...data }) => ({ method: 'post', url: `/matches/${id}/move/${step}`, data }),
    stores: () => keys.match(id),
    changes: { match: id },
  });

/** Takes `{teamId, maxPlayers?, fee?, message?}`. */
export const useEditSquad = (id) => useEdit(id, 'patch', '/squad');

/** Takes `{opponentName}`. */
export const useNameOpponent = (id) => useEdit(id, 'patch', '');
