import { everyoneIn, playersOf } from '../../access/members.js';
import { aboutMatch } from '../../matches/lock.js';
import { movedNotice } from '../../matches/move-store.js';
import { notifyEach } from '../../notices/notify.js';

// One step can touch hundreds of matches, so its news is gathered and told together. A piece of news
// is `{type, match, teams, noticeFor}`.

export const newsOf = (type, { id }, match, teams, details) => ({
  type,
  match,
  teams,
  noticeFor: (teamId) => ({ type, topic: `fixture ${id}`, ...aboutMatch(match, teamId, details) }),
});

export const newsOfMove = (before, match, teams) => ({
  type: 'match_moved',
  match,
  teams,
  noticeFor: (teamId) => movedNotice(before, match, teamId),
});

/** A team hears each type of news once, about its nearest match ahead. A stand-in hears of their own. */
export async function tellNews(work, news) {
  const told = new Set();
  const notices = [];
  const nearestFirst = news.toSorted((a, b) => a.match.startAt.localeCompare(b.match.startAt));
  for (const { type, match, teams, noticeFor } of nearestFirst) {
    for (const team of match.startAt > work.now ? teams : []) {
      const key = `${type} ${team.id}`;
      const userIds = told.has(key) ? team.standInIds : playersOf(team);
      if (userIds.length > 0) notices.push([userIds, noticeFor(team.id)]);
      told.add(key);
    }
    work.changed(everyoneIn(teams), 'match', match.id);
  }
  await notifyEach(work, notices);
}
