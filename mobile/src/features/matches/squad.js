import { matchPath, webLink } from '#rules/links.js';
import { ANSWERS, hasEnough, isReady } from '#rules/ready.js';
import { sideOf } from '#rules/sides.js';
import { placeOf } from '../grounds/placeOf';
import { countText, teamOf, titleOf } from './fixture';

export const squadOf = (match, teamId) =>
  match.availability.filter((member) => member.teamId === teamId);

/** Yes, Maybe, No and No reply as `{state, members}`, without the empty ones. */
export const groupsOf = (match, teamId) =>
  [...ANSWERS, 'none']
    .map((state) => ({
      state,
      members: squadOf(match, teamId).filter((member) => (member.state ?? 'none') === state),
    }))
    .filter(({ members }) => members.length > 0);

/** The answer to "can we play?": ready, enough or short. */
export function verdictOf(match, teamId) {
  if (isReady(match, teamId)) return 'ready';
  return hasEnough(match.sport, sideOf(match, teamId).yesCount) ? 'enough' : 'short';
}

/** Plain text for the team's group chat. Notes stay out, as they are for the team alone. */
export function summaryText(t, match, teamId, publicUrl) {
  const { startAt } = match;
  const groups = groupsOf(match, teamId).map(({ state, members }) =>
    t('matches.share.group', {
      state: t(`terms.answer.${state}`),
      number: members.length,
      names: members.map(({ displayName }) => displayName ?? t('terms.deletedUser')).join(', '),
    }),
  );
  return [
    titleOf(t, match),
    t('matches.share.when', { startAt, place: placeOf(match) ?? t('matches.noLocation') }),
    '',
    t(`matches.share.${verdictOf(match, teamId)}`, {
      team: teamOf(match, teamId).name,
      tally: countText(t, match, sideOf(match, teamId).yesCount),
    }),
    ...groups,
    '',
    t('matches.share.link', { link: webLink(publicUrl, matchPath(match.id)) }),
  ].join('\n');
}
