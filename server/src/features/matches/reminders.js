import { hasEnough, isReady } from '#rules/ready.js';
import { dueChecks, needsReminder, nextCheckAt, whyNotRemind } from '#rules/reminders.js';
import { enforce } from '../../services/refusal.js';
import { notify } from '../notices/notify.js';
import { announce, leadersOf } from './announce.js';
import { record } from './history.js';
import { aboutMatch, lockMatch, pickSide } from './lock.js';
import { countSide } from './ready.js';

const BATCH = 200;

/** The members whose state passes `test`. One who answered for the other side is not this one's. */
async function membersWhose({ db }, match, team, test) {
  const answers = await db('availability').where({ matchId: match.id });
  return team.memberIds.filter((userId) => {
    const answer = answers.find((each) => each.userId === userId);
    return answer ? answer.teamId === team.id && test(answer.state) : test(null);
  });
}

const sendReminder = (work, match, team, userIds) =>
  notify(work, userIds, {
    type: 'reminder',
    topic: `reminder ${match.id}`,
    ...aboutMatch(match, team.id),
  });

/** A leader reminds their side's Maybe and No reply. */
export async function remind(work, matchId, { teamId }) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  const undecided = (await membersWhose(work, match, team, needsReminder)).filter(
    (userId) => userId !== work.userId,
  );
  const last = await work
    .db('match_events')
    .where({ matchId, teamId: team.id, type: 'reminded' })
    .orderBy('seq', 'desc')
    .first('createdAt');
  const undecidedCount = undecided.length;
  enforce(whyNotRemind({ match, remindedAt: last?.createdAt, undecidedCount, now: work.now }));

  const { yesCount } = await countSide(work, match, team);
  await record(work, match, team, { type: 'reminded', yesCount });
  await sendReminder(work, match, team, undecided);
  work.changed(team.memberIds, 'match', matchId);
  return matchId;
}

async function warnLeaders(work, match, team) {
  if (isReady(match, team.id)) return;
  const count = await countSide(work, match, team);
  await notify(work, team.leaderIds, {
    type: hasEnough(match.sport, count.yesCount) ? 'not_ready_yet' : 'still_short',
    topic: `warning ${match.id} ${team.id}`,
    ...aboutMatch(match, team.id, count),
  });
}

/** Moving `nextCheckAt` on under the teams' locks is what makes each check happen once. */
async function checkMatch(work, matchId) {
  const { match, teams } = await lockMatch(work, matchId);
  if (!match.nextCheckAt || match.nextCheckAt > work.now) return;
  const isOn = match.status === 'scheduled';
  const due = isOn ? dueChecks(match.startAt, match.nextCheckAt, work.now) : [];
  const next = isOn ? nextCheckAt(match.startAt, work.now) : null;
  await work.db('matches').where({ id: matchId }).update({ nextCheckAt: next });

  if (due.includes('result')) return announce(work, match, teams, 'result_needed', leadersOf);
  if (due.length === 0) return;
  // The warnings go first, so a leader who has not answered gets one and not a reminder as well.
  for (const team of teams) await warnLeaders(work, match, team);
  if (!due.includes('day_before')) return;
  for (const team of teams) {
    const silent = await membersWhose(work, match, team, (state) => state === null);
    await sendReminder(work, match, team, silent);
  }
}

/** The job behind the timed notices. Any number of servers may run it at once. */
export async function sendTimedNotices({ db, clock, transact }) {
  const due = () =>
    db('matches').where('nextCheckAt', '<=', clock.now()).orderBy('nextCheckAt').limit(BATCH);
  for (let ids = await due().pluck('id'); ids.length > 0; ids = await due().pluck('id')) {
    for (const id of ids) await transact(null, (work) => checkMatch(work, id));
  }
}
