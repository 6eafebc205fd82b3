import { randomUUID } from 'node:crypto';
import { whyNotPair } from '#rules/challenges.js';
import { problem } from '#rules/problems.js';
import { barsAnother, whyNotOffer, whyOfferEnded } from '#rules/wanted.js';
import { enforce, refuse } from '../../services/refusal.js';
import { requireNotBlocked } from '../access/blocks.js';
import { requireLeader } from '../access/members.js';
import { countToday } from '../limits/daily.js';
import { requireRoom } from '../matches/create.js';
import { aboutMatch, lockSides } from '../matches/lock.js';
import { notify } from '../notices/notify.js';
import { flagOf, isOpen, isOutside, posts } from './open.js';
import { endOffer, lockOffer, offerChanged, sendersOf, tellSenders, topicOf } from './store.js';

async function findOpenPost({ db, userId, now }, matchId, kind, forTeamId) {
  const all = await posts(db)
    .where({ 'post.matchId': matchId, kind, ...(forTeamId && { 'post.teamId': forTeamId }) })
    .select('post.*', {
      isOpen: flagOf(db, isOpen(db, now)),
      isOutsider: flagOf(db, isOutside(db, userId)),
    });
  if (all.length === 0) refuse('not_found');
  const open = all.filter((post) => post.isOpen);
  enforce(open.length > 1 && problem('pick_team'), 'forTeamId');
  return open[0] ?? refuse('post_closed');
}

async function requireFitTeam(work, offered, team) {
  requireLeader(offered, work.userId);
  enforce(whyNotPair(offered, team));
  await requireRoom(work, offered);
}

async function tellLeaders(work, match, team, offer) {
  await notify(work, team.leaderIds, {
    ...aboutMatch(match, team.id),
    ...(offer.teamId && { opponentId: offer.teamId }),
    type: offer.teamId ? 'opponent_offered' : 'player_offered',
    topic: topicOf(offer),
  });
}

/** Offers the team `teamId` as the opponent, or else the user as a player. Gives the offer's id. */
export async function makeOffer(work, matchId, { teamId = null, forTeamId, note }) {
  const { db, userId } = work;
  // So that the note cannot be stored after its writer's account has been erased.
  await work.lock({ users: [userId] });
  const { match, teams, other: offered } = await lockSides(work, matchId, teamId);
  const post = await findOpenPost(work, matchId, offered ? 'opponent' : 'players', forTeamId);
  const team = teams.find(({ id }) => id === post.teamId);
  if (offered) await requireFitTeam(work, offered, team);
  else if (!post.isOutsider) refuse('already_in_match');
  await requireNotBlocked(work, team.leaderIds);

  const sent = { postId: post.id, teamId, userId };
  await offerChanged(work, { ...sent, matchId, forTeamId: team.id });
  const others = (await db('offers').where({ postId: post.id })).filter(barsAnother);
  const earlier = others.find((other) => topicOf(other) === topicOf(sent));
  if (earlier?.status === 'waiting') {
    if (note !== undefined) await db('offers').where({ id: earlier.id }).update({ note, userId });
    return earlier.id;
  }
  const waitingCount = others.filter(({ status }) => status === 'waiting').length;
  enforce(whyNotOffer({ wasDeclined: Boolean(earlier), waitingCount }));
  await countToday(work, 'offers', matchId);

  const id = randomUUID();
  const known = { knownStartAt: match.startAt, knownGroundId: match.groundId };
  // It replaces any that has ended, as a sender has one offer to a post.
  await db('offers')
    .where(offered ? { postId: post.id, teamId } : sent)
    .delete();
  await db('offers').insert({
    ...sent,
    ...known,
    id,
    note,
    status: 'waiting',
    createdAt: work.now,
  });
  await tellLeaders(work, match, team, sent);
  return id;
}

export async function withdrawOffer(work, matchId, offerId) {
  const { offer } = await lockOffer(work, matchId, offerId);
  if (!(await sendersOf(work, offer)).includes(work.userId)) refuse('not_your_offer');
  if (offer.status === 'withdrawn') return;
  enforce(whyOfferEnded(offer));
  await endOffer(work, offer, 'withdrawn');
}

export async function declineOffer(work, matchId, offerId) {
  const { offer, team } = await lockOffer(work, matchId, offerId);
  requireLeader(team, work.userId);
  if (offer.status === 'declined') return;
  enforce(whyOfferEnded(offer));
  await endOffer(work, offer, 'declined');
  await tellSenders(work, offer, 'offer_declined');
}
