import { found } from '../../services/refusal.js';
import { readTeam } from '../access/members.js';
import { lockSides } from '../matches/lock.js';
import { notify, retract } from '../notices/notify.js';
import { flagOf, isOutside, offers, stands } from './open.js';

/** Offers with what their post and match say. `forTeamId` is the side that posted. */
export const offerRows = (db) =>
  offers(db).select(
    'offers.*',
    'post.matchId',
    'post.kind',
    'matches.startAt',
    'matches.groundId',
    {
      forTeamId: 'post.teamId',
      matchStatus: 'matches.status',
    },
  );

export const withStanding = (db, now, query) =>
  query.select({
    isStanding: flagOf(db, stands(db, now)),
    isSenderOutside: flagOf(db, isOutside(db, db.ref('offers.userId'))),
  });

/** The status of an offer read `withStanding`, whether or not the job has stored that yet. */
export function statusOf({ status, teamId, isStanding, isSenderOutside }) {
  const hasLapsed = status === 'waiting' && !isStanding;
  const hasLeftSince = status === 'accepted' && !teamId && isSenderOutside;
  return hasLapsed || hasLeftSince ? 'closed' : status;
}

/** An `offer` with its `match`, the locked `teams`, the `team` that posted and any `offered`. */
export async function lockOffer(work, matchId, offerId) {
  const { db } = work;
  const row = () => offerRows(db).where({ 'offers.id': offerId, 'post.matchId': matchId }).first();
  const { other: offered, ...locked } = await lockSides(work, matchId, found(await row()).teamId);
  const offer = found(await withStanding(db, work.now, row()));
  const team = found(locked.teams.find(({ id }) => id === offer.forTeamId));
  return { ...locked, team, offered, offer: { ...offer, status: statusOf(offer) } };
}

/** Who speaks for an offer: the player, or today's leaders of the team that was offered. */
export const sendersOf = async ({ db }, { teamId, userId }) =>
  teamId
    ? (await readTeam(db, teamId)).leaderIds
    : db('users').where({ id: userId, deletedAt: null }).pluck('id');

/** Each person holds one notice about a sender's offers to a post: the latest. */
export const topicOf = ({ postId, teamId, userId }) => `offer ${postId} ${teamId ?? userId}`;

/** Refreshes the screens at both ends of an offer. */
export async function offerChanged(work, offer) {
  const { memberIds } = await readTeam(work.db, offer.forTeamId);
  work.changed([...memberIds, ...(await sendersOf(work, offer))], 'wanted', offer.matchId);
}

/** To its senders, the team that posted is the notice's `opponent`. */
export async function tellSenders(work, offer, type) {
  await notify(work, await sendersOf(work, offer), {
    type,
    topic: topicOf(offer),
    matchId: offer.matchId,
    teamId: offer.teamId,
    opponentId: offer.forTeamId,
    details: { startAt: offer.startAt },
  });
}

/** Ends a waiting offer, and takes back what was said of it. It sends no notice. */
export async function endOffer(work, offer, status) {
  await work.db('offers').where({ id: offer.id }).update({ status });
  await retract(work, topicOf(offer));
  await offerChanged(work, offer);
}

export async function closeOffer(work, offer) {
  await endOffer(work, offer, 'closed');
  const isCancelled = offer.matchStatus === 'cancelled';
  await tellSenders(work, offer, isCancelled ? 'offer_match_cancelled' : 'offer_closed');
}

export const waitingOffersTo = ({ db }, postId) =>
  offerRows(db).where({ postId, 'offers.status': 'waiting' });

/** Changes a post, with its team locked. With no `places` left, those still waiting are told. */
export async function updatePost(work, post, columns) {
  await work.db('wanted_posts').where({ id: post.id }).update(columns);
  const follow = columns.places === 0 ? closeOffer : offerChanged;
  for (const offer of await waitingOffersTo(work, post.id)) await follow(work, offer);
  work.changed((await readTeam(work.db, post.teamId)).memberIds, 'wanted', post.matchId);
}
