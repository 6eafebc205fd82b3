import { whyFrozen } from '#rules/matches.js';
import { problem } from '#rules/problems.js';
import { roleOf } from '#rules/roster.js';
import { endsStandIn } from '#rules/stand-ins.js';
import { prepared } from '../../db/prepared.js';
import { enforce, refuse } from '../../services/refusal.js';
import { playersOf } from '../access/members.js';
import { notify } from '../notices/notify.js';
import { storeAnswer } from './answer-store.js';
import { announceAnswer } from './announce.js';
import { aboutMatch, lockMatch, pickSide, requireSide } from './lock.js';
import { tellingPlaces } from './queue.js';
import { recount, welcomeYes } from './ready.js';
import { unseat } from './stand-ins.js';

const answerOf = prepared((db, { matchId, userId }) =>
  db('availability').where({ matchId, userId }),
);

/** A member of both teams stays on the side that they picked. */
const ownAnswer = (work, teams, before, { note = null, teamId }) => ({
  team: pickSide(work, teams, 'player', teamId ?? before?.teamId),
  note,
  setBy: null,
});

/** A leader answers for someone on their own side. The note stays that player's. */
function leadersAnswer(work, teams, before, { userId, note, teamId }) {
  const theirs = requireSide(work, teams, 'leader').filter(
    ({ members, standInIds }) => roleOf(members, userId) || standInIds.includes(userId),
  );
  if (theirs.length === 0) refuse('not_on_roster');
  const held = theirs.find(({ id }) => id === before?.teamId);
  const team = pickSide(work, theirs, 'leader', teamId ?? held?.id);
  if (before && before.teamId !== team.id) refuse('plays_for_other_side');
  enforce(note && problem('note_is_own'), 'note');
  return { team, note: before?.note ?? null, setBy: work.userId };
}

/**
 * The one way to answer. Under the locks, `settle` checks the right to and says for which team.
 * Gives `unchanged`, `changed`, or `unseated` for a stand-in who is now out.
 */
export async function answerFor(work, matchId, userId, input, settle) {
  const { state } = input;
  const { match, teams } = await lockMatch(work, matchId);
  const [before] = await answerOf(work.db, { matchId, userId });
  const settled = await settle(work, teams, before, { ...input, match });
  const { team, note, setBy, byLink = false } = settled;
  enforce(whyFrozen(match, work.now));
  if (input.startAt && input.startAt !== match.startAt) refuse('time_changed');
  const standIn = team.standInIds.includes(userId);
  if (standIn && endsStandIn(state)) {
    await unseat(work, { match, teams, team }, userId, setBy ? 'released' : 'dropped_out');
    return 'unseated';
  }

  const isSame = before?.state === state && before.teamId === team.id;
  // Repeating what a leader or a link set makes it the player's own, but not the other way round.
  const takesOver = before?.setBy || (before?.byLink && !byLink);
  if (isSame && (setBy || (before.note === note && !takesOver))) return 'unchanged';
  const losing = !isSame && before?.state === 'yes' && teams.find(({ id }) => id === before.teamId);
  const gaining = !isSame && state === 'yes' && team;
  // A new yes goes last, and moves nobody, unless it confirms one from before a new time.
  const reordered = [losing, before?.earlierState && gaining].filter(Boolean);
  const after = { userId, teamId: team.id, state, note, setBy, standIn, byLink };
  await tellingPlaces(work, match, reordered, () => storeAnswer(work, match, before, after));

  if (losing) {
    const cause = losing === team ? state : 'switched';
    await recount(work, match, losing, { playerId: userId, cause });
  }
  if (setBy && playersOf(team).includes(userId)) {
    const about = aboutMatch(match, team.id, { state });
    await notify(work, [userId], { type: 'answer_set', topic: `answer ${matchId}`, ...about });
  }
  if (gaining) await welcomeYes(work, match, team, userId);
  announceAnswer(work, match, teams, userId);
  return 'changed';
}

/** A player answers for themselves, or a leader for the `userId` that they give. */
export async function answer(work, matchId, input) {
  const userId = input.userId ?? work.userId;
  await answerFor(work, matchId, userId, input, userId === work.userId ? ownAnswer : leadersAnswer);
}
