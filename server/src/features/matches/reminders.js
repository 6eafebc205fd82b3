import { asOf } from '#rules/matches.js';
import { hasEnough, isReady } from '#rules/ready.js';
import {
  dueChecks,
  latestTrueTime,
  needsReminder,
  nextCheckAt,
  whyNotRemind,
} from '#rules/reminders.js';
import { reportersOf } from '#rules/results.js';
import { enforce } from '../../services/refusal.js';
import { everyoneIn, playersOf } from '../access/members.js';
import { notify, retract } from '../notices/notify.js';
import { openingTheirDay } from './drawn.js';
import { record } from './history.js';
import { aboutMatch, lockMatch, pickSide } from './lock.js';
import { countSide } from './ready.js';

const BATCH = 200;

/** The members whose state passes `test`. One who answered for the other side is not this one's. */
async function membersWhose({ db }, match, team, test) {
  const answers = await db('availability').where({ matchId: match.id });
  return playersOf(team).filter((userId) => {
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

const ask = (work, match, team, userIds) =>
  notify(work, userIds, {
    type: 'match_scheduled',
    topic: `ask ${match.id}`,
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

const resultTopic = (matchId) => `result ${matchId}`;

async function askForResult(work, match, teams) {
  for (const team of teams.filter(({ id }) => reportersOf(match).includes(id))) {
    await notify(work, team.leaderIds, {
      type: 'result_needed',
      topic: resultTopic(match.id),
      ...aboutMatch(match, team.id),
    });
  }
  work.changed(everyoneIn(teams), 'match', match.id);
}

/** Moving `nextCheckAt` on under the teams' locks is what makes each check happen once. */
async function checkMatch(work, matchId) {
  const { match, teams } = await lockMatch(work, matchId);
  if (!match.nextCheckAt || match.nextCheckAt > work.now) return;
  const { status, completedAt } = asOf(match, work.now);
  const isOn = status === 'scheduled';
  const due = isOn ? dueChecks(match, work.now) : [];
  const next = isOn ? nextCheckAt(match, work.now) : null;
  await work.db('matches').where({ id: matchId }).update({
    status,
    completedAt,
    nextCheckAt: next,
    checkedAt: work.now,
    checkedFrom: match.nextCheckAt,
  });
  if (status !== match.status) work.changed(everyoneIn(teams), 'match', matchId);

  if (due.includes('result')) return askForResult(work, match, teams);
  const reminded = await openingTheirDay(work, match, teams);
  // The warnings go first, so a leader who has not answered gets one and not a reminder as well.
  for (const team of due.some((name) => name !== 'ask') ? reminded : []) {
    await warnLeaders(work, match, team);
  }
  if (!due.includes('day_before') && !due.includes('ask')) return;
  for (const team of reminded) {
    const silent = await membersWhose(work, match, team, (state) => state === null);
    if (due.includes('day_before')) await sendReminder(work, match, team, silent);
    else await ask(work, match, team, silent);
  }
}

/** Undoes a check made by a clock that ran ahead, so that it is made again in its time. */
async function rewindMatch(work, matchId) {
  const { match } = await lockMatch(work, matchId);
  if (!match.checkedFrom || match.checkedAt <= latestTrueTime(work.now)) return;
  // The wrong clock may have run for long enough to make more than one check.
  const [next] = [match.checkedFrom, nextCheckAt(match, work.now)].filter(Boolean).sort();
  const completedItself = match.status === 'completed' && !match.resultState;
  const reopened = completedItself && { status: 'scheduled', completedAt: null };
  await work
    .db('matches')
    .where({ id: matchId })
    .update({ nextCheckAt: next, checkedFrom: null, ...reopened });
  await retract(work, resultTopic(matchId));
}

/** Gives each match that `narrow` finds a transaction of its own, until it finds no more. */
async function forEachMatch({ db, transact, rest }, narrow, action) {
  const batch = () => narrow(db('matches')).limit(BATCH).pluck('id');
  for (let ids = await batch(); ids.length > 0; ids = await batch()) {
    for (const id of ids) {
      await transact(null, (work) => action(work, id));
      await rest();
    }
  }
}

/** The job behind the timed notices. Any number of servers may run it at once. */
export function sendTimedNotices(job) {
  const due = (rows) => rows.where('nextCheckAt', '<=', job.clock.now()).orderBy('nextCheckAt');
  return forEachMatch(job, due, checkMatch);
}

/** The job that gives matches their timed notices back, once a clock that ran ahead is put right. */
export function rewindEarlyChecks(job) {
  const early = (rows) =>
    rows.where('checkedAt', '>', latestTrueTime(job.clock.now())).whereNotNull('checkedFrom');
  return forEachMatch(job, early, rewindMatch);
}
