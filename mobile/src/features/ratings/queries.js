import { ANY } from '../../api/changes';
import { useWrite } from '../../api/write';

/** Takes `{teamId, level}`, where `teamId` is the team that gives the rating. */
export const useRate = (matchId) =>
  useWrite({
    send: (data) => ({ method: 'post', url: `/matches/${matchId}/rating`, data }),
    creates: true,
    changes: { match: matchId, team: ANY },
  });
