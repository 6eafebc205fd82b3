import { sideOf, teamIdsOf } from '#rules/matches.js';
import { countYes, isReady, losesReady, readyField, standingClear } from '#rules/ready.js';

// A tap is `{kind: 'answer', teamId, state, note}` or `{kind: 'ready', teamId, ready}`. A match
// comes in full, with its `availability`, or as Home lists it, with counts and `myAnswer`.

export const yesCountOf = (match, teamId) =>
  match.availability
    ? countYes(match.availability, teamId)
    : match[`${sideOf(match, teamId)}YesCount`];

export function answerOf(match, userId) {
  if (!match.availability) return match.myAnswer;
  const row = match.availability.find((member) => member.userId === userId && member.state);
  return row ? { teamId: row.teamId, state: row.state, note: row.note } : null;
}

/** Those of the user's teams whose ready stands cleared, in a match that Home lists. */
export const clearedTeamIds = (match) =>
  match.viewer.teamIds.filter(
    (teamId) => match[`${sideOf(match, teamId)}Cleared`] && !isReady(match, teamId),
  );

/** Whether the match already is as the tap would leave it. */
export function holds(match, tap, userId) {
  if (tap.kind === 'ready') return isReady(match, tap.teamId) === tap.ready;
  const held = answerOf(match, userId);
  return ['teamId', 'state', 'note'].every((field) => held?.[field] === tap[field]);
}

/** Home's entry for a match, brought up to date from the full one. */
export function asListed(listed, match, userId) {
  const sides = teamIdsOf(match).flatMap((teamId) => [
    [readyField(match, teamId), isReady(match, teamId)],
    [`${sideOf(match, teamId)}YesCount`, yesCountOf(match, teamId)],
    [`${sideOf(match, teamId)}Cleared`, Boolean(standingClear(match.history, teamId))],
  ]);
  return { ...listed, ...Object.fromEntries(sides), myAnswer: answerOf(match, userId) };
}

function answerInSquad(match, { teamId, state, note, at }, userId) {
  const mine = match.availability.find((member) => member.userId === userId);
  const availability = match.availability
    .filter((member) => member === mine || member.userId !== userId)
    .map((member) => (member === mine ? { ...mine, teamId, state, note, updatedAt: at } : member));
  return { ...match, availability };
}

function answerInList(match, { teamId, state, note }) {
  const myAnswer = { teamId, state, note };
  const counts = teamIdsOf(match).map((side) => {
    const yeses = (answer) => countYes(answer ? [answer] : [], side);
    const count = yesCountOf(match, side) - yeses(match.myAnswer) + yeses(myAnswer);
    return [`${sideOf(match, side)}YesCount`, count];
  });
  return { ...match, ...Object.fromEntries(counts), myAnswer };
}

function withTap(match, tap, userId) {
  const tapped =
    tap.kind === 'ready'
      ? { ...match, [readyField(match, tap.teamId)]: tap.ready }
      : (match.availability ? answerInSquad : answerInList)(match, tap, userId);
  const lost = teamIdsOf(match)
    .filter((teamId) => losesReady({ match: tapped, teamId, yesCount: yesCountOf(tapped, teamId) }))
    .map((teamId) => [readyField(match, teamId), false]);
  return { ...tapped, ...Object.fromEntries(lost) };
}

/** The match as these taps will leave it. A tap that the server has already counted adds nothing. */
export const withTaps = (match, taps, userId) =>
  taps.reduce((sofar, tap) => withTap(sofar, tap, userId), match);
