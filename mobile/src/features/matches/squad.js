import { groupsOf, lineUpOf, verdictOf } from '#rules/line-up.js';
import { formatMoney } from '#rules/money.js';
import { sideOf } from '#rules/sides.js';
import { shareOf } from '#rules/squads.js';
import { placeOf } from '../grounds/placeOf';
import { countText, teamOf, titleOf } from './fixture';

/** A side's places, fee, share and message. Empty for a side that is not the user's. */
export const termsOf = (match, teamId) => match.squads.find((each) => each.teamId === teamId) ?? {};

/** Someone who is only a name is nameless to the other side, but is no former player. */
export const nameOf = (t, { displayName, hasAccount }) =>
  displayName ?? t(hasAccount ? 'terms.deletedUser' : 'terms.unnamedPlayer');

export const nth = (t, count) => t('squad.nth', { count, ordinal: true });

/** The number that a side is still filling up to, while its share is bound to fall. Else null. */
export function fillsTo(match, teamId, isOpen) {
  const players = termsOf(match, teamId).maxPlayers ?? match.minimum;
  return isOpen && sideOf(match, teamId).yesCount < players ? players : null;
}

/** "NPR 150 each", or the whole fee while nobody has a place. Null with no fee. */
export function feeText(t, { fee, share, currency }, isFilling) {
  const words = isFilling ? 'squad.fee.eachSoFar' : 'squad.fee.each';
  if (share) return t(words, { share: formatMoney(share, currency) });
  return Number(fee) ? t('squad.fee.whole', { fee: formatMoney(fee, currency) }) : null;
}

/** Those in and those waiting get a numbered line each, as a group chat keeps its list. */
function groupLines(t, { group, members }) {
  const title = { title: t(`matches.share.groups.${group}`), number: members.length };
  if (members[0].state !== 'yes') {
    const names = members.map((member) => nameOf(t, member)).join(', ');
    return [t('matches.share.group', { ...title, names })];
  }
  const line = (member) =>
    t('matches.share.line', { position: member.position, name: nameOf(t, member) });
  return [t('matches.share.list', title), ...members.map(line)];
}

/** The first to say yes owes the whole fee, which would put off the rest of a group chat. */
function feeLine(t, terms, players) {
  const soFar = feeText(t, terms, Boolean(players));
  if (!soFar || !players) return soFar;
  const share = formatMoney(shareOf(terms, players), terms.currency);
  return t('squad.fee.whenFilled', { soFar, share, players });
}

function askingLines(t, match, teamId, groups, link) {
  return [
    t(`matches.share.${verdictOf(match, teamId)}`, {
      team: teamOf(match, teamId).name,
      tally: countText(t, match, sideOf(match, teamId).yesCount),
    }),
    ...groups.flatMap((group) => groupLines(t, group)),
    '',
    t('matches.share.link', { link }),
  ];
}

/**
 * Plain text for the team's group chat. Notes and payments stay out, as a chat may be wider. Once
 * answers are closed it asks for none, and gives the final share and those who owe it.
 */
export function summaryText(t, match, teamId, { link, isOpen }) {
  const { startAt } = match;
  const place = placeOf(match);
  const terms = termsOf(match, teamId);
  const groups = groupsOf(lineUpOf(match, teamId));
  const placed = groups.filter(({ group }) => group === 'placed');
  return [
    titleOf(t, match),
    t(place ? 'matches.share.when' : 'matches.share.whenOnly', { startAt, place }),
    feeLine(t, terms, fillsTo(match, teamId, isOpen)),
    terms.message ?? null,
    '',
    ...(isOpen
      ? askingLines(t, match, teamId, groups, link)
      : placed.flatMap((group) => groupLines(t, group))),
  ]
    .filter((line) => line !== null)
    .join('\n')
    .trim();
}

/** The user's share of a side's fee, or null if they have no place in it. */
export function myShareOf(match, teamId) {
  const answer = match.myAnswer;
  const hasPlace = answer?.teamId === teamId && answer.state === 'yes' && !answer.waiting;
  return hasPlace ? termsOf(match, teamId).share : null;
}
