import { whyNotAnswerFor } from '#rules/answer-links.js';
import { enforce, refuse } from '../../services/refusal.js';
import { lockTeam, requireLeader } from '../access/members.js';
import { tryCountToday } from '../limits/daily.js';
import { answerFor } from '../matches/availability.js';
import { lockMatch, pickSide } from '../matches/lock.js';
import { readLineUp, requireLink, targetOf } from './open.js';
import { dropLinks, linkTo } from './store.js';

/**
 * The addresses that a member shares for their side. The lock keeps someone who is being removed
 * from getting the links that follow a reset.
 */
export async function sideLinks(work, matchId, { teamId }, { clock, config }) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'member', teamId);
  if (team.hiddenAt) refuse('team_hidden');
  // With its first link, a team has something for its leaders to reset.
  const isFirst = !(await work.db('links').where({ teamId: team.id }).first('id'));
  if (isFirst) work.changed(team.leaderIds, 'team', team.id);
  const to = (subject) => linkTo({ db: work.db, clock, config }, { teamId: team.id, ...subject });
  const { seriesId } = match;
  const isOurSeries = seriesId && team.id === match.homeTeamId;
  return { url: await to({ matchId }), seriesUrl: isOurSeries ? await to({ seriesId }) : null };
}

/** Ends every link of a team, those in mails too, as one of them may have reached the chat. */
export async function resetLinks(work, teamId) {
  const team = await lockTeam(work, teamId);
  requireLeader(team, work.userId);
  await dropLinks(work, { teamId });
  work.changed(team.memberIds, 'team', teamId);
  return teamId;
}

/** Answers for the player whom a link names, or whom the holder of a side's link says they are. */
export async function answerByLink(work, link, input) {
  const { db } = work;
  const userId = input.userId ?? link.userId ?? refuse('pick_your_name');
  const { matchId } = await targetOf(db, link, work.now);
  if (input.matchId && input.matchId !== matchId) refuse('week_changed');

  async function settle(_, teams, before, { match }) {
    // A reset or a removal may have held the lock first.
    await requireLink(db, link.token);
    const { lineUp } = await readLineUp(db, match, link);
    const member = lineUp.find((each) => each.userId === userId);
    enforce(whyNotAnswerFor(link, member));
    const team = teams.find(({ id }) => id === link.teamId);
    return { team, note: before?.note ?? null, setBy: null, byLink: true };
  }

  const outcome = await answerFor(work, matchId, userId, input, settle);
  if (outcome === 'changed') {
    enforce((await tryCountToday(work, userId, 'link_answers', matchId)).reason);
  }
  return outcome;
}
