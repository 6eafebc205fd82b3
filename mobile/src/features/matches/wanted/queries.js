import { keys } from '../../../api/keys';
import { useRead } from '../../../api/read';
import { useWrite } from '../../../api/write';

const itemsOf = ({ items }) => items;

/** Its data is what a match has posted, with the offers that the user may see. */
export const usePosts = (matchId) =>
  useRead(keys.posts(matchId), `/matches/${matchId}/wanted`, { select: itemsOf });

export const useOpenPostsOf = (matchId, teamId) =>
  (usePosts(matchId).data ?? []).filter((post) => post.open && post.teamId === teamId);

/** Takes `{teamId, opponent?, players?, note?}`. */
export const useSetWanted = (matchId) =>
  useWrite({
    send: (data) => ({ method: 'put', url: `/matches/${matchId}/wanted`, data }),
    changes: { wanted: matchId },
  });
