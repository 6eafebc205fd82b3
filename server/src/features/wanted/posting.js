import { randomUUID } from 'node:crypto';
import { whyFrozen } from '#rules/matches.js';
import { WANTED_KINDS, whyNotWantOpponent, whyNotWantPlayers } from '#rules/wanted.js';
import { enforce } from '../../services/refusal.js';
import { countToday } from '../limits/daily.js';
import { lockMatch, pickSide } from '../matches/lock.js';
import { countSide } from '../matches/ready.js';
import { updatePost } from './store.js';

async function requireFreePlaces(work, match, team, players) {
  enforce(whyFrozen(match, work.now));
  const squad = await work.db('squads').where({ matchId: match.id, teamId: team.id }).first();
  const side = { ...squad, ...(await countSide(work, match, team)) };
  enforce(whyNotWantPlayers(players, side), 'players');
}

/** Without `places`, an open post keeps those that it has. */
async function storePost(work, key, { places: given, note }) {
  const { db, userId, now } = work;
  const earlier = await db('wanted_posts').where(key).first();
  const post = earlier ?? { ...key, id: randomUUID(), places: 0, createdAt: now };
  const places = given ?? post.places;
  const wasClosed = post.places === 0;
  if (wasClosed && places === 0) return;
  if (wasClosed) await countToday(work, 'posts', key.matchId);
  if (!earlier) await db('wanted_posts').insert(post);
  const words = (wasClosed || note !== undefined) && { note: note ?? null, noteBy: userId };
  await updatePost(work, post, { places, ...words });
}

/** A leader says what their side needs. The note is for the kinds named, or else for both. */
export async function setWanted(work, matchId, { teamId, note, ...wanted }) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  if (wanted.opponent) enforce(whyNotWantOpponent(match, work.now));
  if (wanted.players) await requireFreePlaces(work, match, team, wanted.players);

  const named = WANTED_KINDS.filter((kind) => wanted[kind] !== undefined);
  for (const kind of named.length > 0 ? named : WANTED_KINDS) {
    const places = named.includes(kind) ? Number(wanted[kind]) : undefined;
    await storePost(work, { matchId, teamId: team.id, kind }, { places, note });
  }
}
