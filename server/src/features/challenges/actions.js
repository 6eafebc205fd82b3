import { randomUUID } from 'node:crypto';
import {
  OPEN_STATUSES,
  TERMS,
  isCounterOffer,
  otherTeamId,
  proposerFor,
  respondingTeamId,
  whyNotChallenge,
  whyNotPropose,
  whyNotStep,
} from '#rules/challenges.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { requireNotBlocked } from '../access/blocks.js';
import { everyoneIn, keyOfTeams, lockTeams, readTeam, requireLeader } from '../access/members.js';
import { openConversation } from '../chat/actions.js';
import { requirePlace } from '../grounds/place.js';
import { countToday, markToday, markedAt } from '../limits/daily.js';
import { createMatch, requireRoom } from '../matches/create.js';
import { notify, retractUnread } from '../notices/notify.js';
import { openChallengesOf } from './queries.js';

const TIME_PROBLEMS = ['too_soon', 'too_far_ahead_for_match'];

const readChallenge = async (db, id) => found(await db('challenges').where({ id }).first());

const store = (work, { id }, changes) =>
  work
    .db('challenges')
    .where({ id })
    .update({ ...changes, updatedAt: work.now });

/** Tells the leaders of `team` what the other side did, in place of what that side did last. */
async function tell(work, challenge, team, type, userIds = team.leaderIds) {
  await notify(work, userIds, {
    type,
    topic: `challenge ${team.id} ${otherTeamId(challenge, team.id)}`,
    challengeId: challenge.id,
    teamId: team.id,
    opponentId: otherTeamId(challenge, team.id),
    details: { startAt: challenge.proposedAt },
  });
}

export async function sendChallenge(work, { fromTeamId, toTeamId, ...terms }) {
  const { db } = work;
  const [from, to] = await lockTeams(work, [fromTeamId, toTeamId]);
  requireLeader(from, work.userId);
  await requireNotBlocked(work, to.leaderIds);
  const place = await requirePlace(work, from.sport, terms);
  await requireRoom(work, from);

  const pairKey = keyOfTeams([fromTeamId, toTeamId]);
  const open = () => db('challenges').where({ pairKey }).whereIn('status', OPEN_STATUSES);
  // One that has lapsed would still trip the index that allows a pair a single open challenge.
  await open().where('proposedAt', '<=', work.now).update({ status: 'expired' });
  const hasOpen = Boolean(await open().first('id'));
  const rejected = await db('challenges')
    .where({ pairKey, status: 'rejected', fromTeamId, lastActorTeamId: fromTeamId })
    .orderBy('updatedAt', 'desc')
    .first('updatedAt');
  const { proposedAt } = terms;
  // The wait follows a rejected team's leaders into any other team.
  const rejections = [rejected?.updatedAt, await markedAt(work, 'rejected', toTeamId)];
  const rejectedAt = rejections.filter(Boolean).sort().at(-1);
  const reason = whyNotChallenge({ from, to, proposedAt, hasOpen, rejectedAt, now: work.now });
  enforce(reason, TIME_PROBLEMS.includes(reason?.code) && 'proposedAt');
  await countToday(work, 'challenges', toTeamId);

  const challenge = {
    ...terms,
    ...place,
    id: randomUUID(),
    fromTeamId,
    toTeamId,
    pairKey,
    fromUserId: work.userId,
    formatBy: terms.format ? work.userId : null,
    noteBy: work.userId,
    status: 'pending',
    lastActorTeamId: fromTeamId,
    version: 1,
    createdAt: work.now,
    updatedAt: work.now,
  };
  await db('challenges').insert(challenge);
  await openConversation(work, [fromTeamId, toTeamId]);
  await tell(work, challenge, to, 'challenge_received');
  work.changed(everyoneIn([from, to]), 'challenge', challenge.id);
  return challenge.id;
}

const STEPS = {
  async accept(work, { challenge, teams: [home, away] }) {
    const { id: challengeId, proposedAt: startAt, format, formatBy, note, noteBy } = challenge;
    const place = await requirePlace(work, home.sport, {}, challenge);
    for (const team of [home, away]) await requireRoom(work, team);
    await store(work, challenge, { status: 'accepted' });
    await createMatch(
      work,
      { home, away },
      { challengeId, startAt, ...place, format, formatBy, note, noteBy },
    );
  },

  async reject(work, { challenge, proposer }) {
    await store(work, challenge, { status: 'rejected' });
    const type = isCounterOffer(challenge) ? 'counter_rejected' : 'challenge_rejected';
    await tell(work, challenge, proposer, type);
    if (type === 'challenge_rejected') {
      await markToday(work, proposer.leaderIds, 'rejected', challenge.toTeamId);
    }
  },

  async cancel(work, { challenge, responder }) {
    await store(work, challenge, { status: 'cancelled' });
    const isWithdrawn = isCounterOffer(challenge) && responder.id === challenge.fromTeamId;
    const type = isWithdrawn ? 'counter_withdrawn' : 'challenge_cancelled';
    const received = { type: 'challenge_received', challengeId: challenge.id };
    const unaware =
      challenge.status === 'pending'
        ? await retractUnread(work, responder.leaderIds, received)
        : [];
    const aware = responder.leaderIds.filter((id) => !unaware.includes(id));
    await tell(work, challenge, responder, type, aware);
  },

  async counter(work, { challenge, proposer, responder }, sent) {
    await requireNotBlocked(work, proposer.leaderIds);
    const input = { ...sent, ...(await requirePlace(work, responder.sport, sent, challenge)) };
    const changed = TERMS.filter((term) => term in input && input[term] !== challenge[term]);
    if (changed.length === 0) refuse('terms_unchanged');
    const terms = Object.fromEntries(changed.map((term) => [term, input[term]]));
    if (terms.format) terms.formatBy = work.userId;
    if (terms.note) terms.noteBy = work.userId;
    if ('locationText' in terms) terms.placeBy = input.placeBy;
    const countered = { ...challenge, ...terms };
    enforce(whyNotPropose(countered.proposedAt, work.now), 'proposedAt');
    await store(work, challenge, {
      ...terms,
      status: 'countered',
      [responder.id === challenge.fromTeamId ? 'fromUserId' : 'toUserId']: work.userId,
      lastActorTeamId: responder.id,
      version: challenge.version + 1,
    });
    await tell(work, countered, proposer, 'challenge_countered');
  },
};

/** Accepts, rejects, counters or cancels the terms that the user saw at `version`. */
export async function takeStep(work, id, step, { version, ...input }) {
  const { fromTeamId, toTeamId } = await readChallenge(work.db, id);
  const teams = await lockTeams(work, [fromTeamId, toTeamId]);
  const challenge = await readChallenge(work.db, id);
  const ledTeamIds = teams
    .filter((team) => team.leaderIds.includes(work.userId))
    .map((team) => team.id);
  enforce(whyNotStep({ challenge, step, ledTeamIds, version, now: work.now }));

  const proposer = teams.find((team) => team.id === challenge.lastActorTeamId);
  const responder = teams.find((team) => team.id === respondingTeamId(challenge));
  await STEPS[step](work, { challenge, teams, proposer, responder }, input);
  work.changed(everyoneIn(teams), 'challenge', id);
  return id;
}

/** For a team that is being archived. The caller holds its lock. */
export async function cancelOpenChallenges(work, teamId) {
  for (const challenge of await openChallengesOf(work, teamId)) {
    const opponent = await readTeam(work.db, otherTeamId(challenge, teamId));
    await STEPS.cancel(work, { challenge, responder: opponent });
    work.changed(opponent.memberIds, 'challenge', challenge.id);
  }
}

/** Calls off a team's open challenges in which `userId` speaks for the opponent. The caller holds its lock. */
export async function cancelChallengesFrom(work, teamId, userId) {
  for (const challenge of await openChallengesOf(work, teamId)) {
    const opponentId = otherTeamId(challenge, teamId);
    if (proposerFor(challenge, opponentId).id !== userId) continue;
    const [team, opponent] = [await readTeam(work.db, teamId), await readTeam(work.db, opponentId)];
    await STEPS.cancel(work, { challenge, responder: opponent });
    work.changed(everyoneIn([team, opponent]), 'challenge', challenge.id);
  }
}
