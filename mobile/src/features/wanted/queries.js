import { keys } from '../../api/keys';
import { usePagedRead } from '../../api/read';
import { useWrite } from '../../api/write';

/** Open posts, soonest first. `params` are the filters of `GET /wanted`. */
export const useBoard = (params, enabled) =>
  usePagedRead([...keys.wanted, params], '/wanted', { params, enabled });

/** Takes `{note}`, with `teamId` to offer a team or `forTeamId` to offer oneself. */
export const useMakeOffer = (matchId) =>
  useWrite({
    send: (data) => ({ method: 'post', url: `/matches/${matchId}/offers`, data }),
    creates: true,
    changes: { wanted: matchId },
  });

/** Takes an offer's `id` and a `step`: accept, decline or withdraw. */
export const useOfferStep = (matchId) =>
  useWrite({
    send({ id, step }) {
      const url = `/matches/${matchId}/offers/${id}`;
      return step === 'withdraw'
        ? { method: 'delete', url }
        : { method: 'post', url: `${url}/${step}` };
    },
    changes: { match: matchId },
  });
