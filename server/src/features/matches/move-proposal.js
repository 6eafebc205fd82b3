import {
  MAILED_PROPOSALS_A_DAY,
  MOVE_STEPS,
  isSamePlace,
  isSameTerms,
  lapsesAt,
  teamIdForStep,
  waitingMove,
  whyNotMoveStep,
} from '#rules/moves.js';
import { DAY, minus } from '#rules/time.js';
import { enforce, refuse } from '../../services/refusal.js';
import { playersOf } from '../access/members.js';
import { settleBookings } from '../grounds/booking-ties.js';
import { whyNotPlayAt } from '../grounds/ground.js';
import { countToday } from '../limits/daily.js';
import { notify, notifyEach, retract } from '../notices/notify.js';
import { record } from './history.js';
import { aboutMatch, lockMatch, requireSide } from './lock.js';
import { applyMove, movedNotice, requireSeen, storeMove } from './move-store.js';
import { readMove } from './move-view.js';

// Each leader holds one notice about a match's proposals, the latest, however many are made.
const topicOf = (match) => `move ${match.id}`;

/** Stores the `moveState` that `team` has put the proposal in, and adds it to the history. */
async function storeStep(work, { match, teams, team }, moveState, columns) {
  await storeMove(work, match, teams, { ...columns, moveState });
  await record(work, match, team, { type: `move_${moveState}`, yesCount: 0 });
}

function tellOtherLeaders(work, { match, teams, team }, { details, ...notice }) {
  const other = teams.find((each) => each !== team);
  const about = aboutMatch(match, other.id, details);
  return notify(work, other.leaderIds, { ...notice, topic: topicOf(match), ...about });
}

/** Ends the proposal that waits, as rejected or cancelled by the scene's `team`. */
export async function endProposal(work, scene, state) {
  await storeStep(work, scene, state);
  await tellOtherLeaders(work, scene, { type: `move_${state}` });
}

async function accept(work, scene) {
  const { match, teams } = scene;
  const { startAt, groundId, locationText } = readMove(match);
  // It may have closed since it was proposed.
  enforce(await whyNotPlayAt(work.db, groundId, match.sport));
  await storeStep(work, scene, 'accepted');
  await retract(work, topicOf(match));
  const place = { groundId, locationText, placeBy: match.movePlaceBy };
  const moved = await applyMove(work, match, teams, { startAt, place });
  if (!moved) return;
  await settleBookings(work, [match.id]);
  await notifyEach(
    work,
    teams.map((team) => [playersOf(team), movedNotice(match, moved, team.id)]),
  );
}

async function proposalsToday({ db, now }, { match, team }) {
  const [{ count }] = await db('match_events')
    .where({ matchId: match.id, teamId: team.id, type: 'move_proposed' })
    .where('createdAt', '>', minus(now, DAY))
    .count({ count: '*' });
  return count;
}

/**
 * Asks the other side to agree, in place of any proposal that waits. `scene` holds the `match`, its
 * locked `teams`, and the `team` that acts.
 */
export async function proposeMove(work, scene, { startAt = scene.match.startAt, place, version }) {
  const { match, team } = scene;
  const wanted = { ...match, ...place, startAt };
  if (isSameTerms(wanted, match)) refuse('nothing_moved');
  const waiting = waitingMove({ ...match, move: readMove(match) }, work.now);
  // The same again from its own side is a retry. From the other side, it is agreement.
  if (waiting && isSameTerms(wanted, waiting)) {
    if (waiting.byTeamId !== team.id) await accept(work, scene);
    return;
  }
  requireSeen(match, version);
  await countToday(work, 'moves', match.id);

  await storeStep(work, scene, 'proposed', {
    moveByTeamId: team.id,
    moveStartAt: startAt,
    moveHasPlace: !isSamePlace(wanted, match),
    moveGroundId: wanted.groundId,
    moveLocationText: wanted.locationText,
    movePlaceBy: wanted.placeBy,
  });
  await tellOtherLeaders(work, scene, {
    type: 'move_proposed',
    details: {
      startAt,
      wasAt: match.startAt,
      lapsesAt: lapsesAt(match, wanted),
      placeOnly: startAt === match.startAt,
    },
    inboxOnly: (await proposalsToday(work, scene)) > MAILED_PROPOSALS_A_DAY,
  });
}

/** Accepts, rejects or cancels the proposal that the user saw at `version`. */
export async function takeMoveStep(work, matchId, step, { version }) {
  const { match, teams } = await lockMatch(work, matchId);
  const led = requireSide(work, teams, 'leader');
  const team = led.find(({ id }) => id === teamIdForStep(match, match.moveByTeamId, step));
  const state = MOVE_STEPS[step];
  // An earlier try, or a fellow leader, has taken this very step.
  if (team && match.moveState === state && match.moveVersion === version + 1) return matchId;

  const ledTeamIds = led.map(({ id }) => id);
  const seen = { ...match, move: readMove(match) };
  enforce(whyNotMoveStep({ match: seen, step, ledTeamIds, version, now: work.now }));
  const scene = { match, teams, team };
  if (step === 'accept') await accept(work, scene);
  else await endProposal(work, scene, state);
  return matchId;
}
