import { isAsked } from '#rules/series.js';
import { revised } from '../access/matches.js';
import { openConversation } from '../chat/actions.js';
import { announce } from '../matches/announce.js';
import { requireRoom } from '../matches/create.js';
import { tellSenders } from './store.js';

/** The offered team becomes the away side of the same match, so the home side loses nothing. */
export async function acceptOpponent(work, { match: before, team: home, offered: away, offer }) {
  const { db } = work;
  await requireRoom(work, away);
  await db('matches')
    .where({ id: before.id })
    .update(revised(db, { awayTeamId: away.id }));
  await openConversation(work, [home.id, away.id]);

  const match = { ...before, awayTeamId: away.id };
  const answered = await db('availability')
    .where({ matchId: match.id })
    .whereNotNull('state')
    .pluck('userId');
  const silentIn = (team) => team.memberIds.filter((id) => !answered.includes(id));
  const unasked = isAsked(before, work.now) ? [away] : [home, away];
  await tellSenders(work, offer, 'opponent_accepted');
  await announce(work, match, unasked, 'match_scheduled', silentIn);
  await announce(work, match, [home], 'opponent_found');
}
