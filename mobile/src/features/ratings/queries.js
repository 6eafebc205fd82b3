import { keys } from '../../api/keys';
import { useWrite } from '../../api/write';

/** Takes `{teamId, level}`, where `teamId` is the team that gives the rating. */
export const useRate = (matchId) =>
  useWrite({
    send: (data) => ({ method: 'post', url: `/matches/${matchId}/rating`, data }),
    creates: true,
    refreshes: [keys.match(matchId), keys.home, keys.anyTeam, keys.teams],
  });
