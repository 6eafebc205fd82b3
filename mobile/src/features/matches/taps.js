import { isReady, losesReady } from '#rules/ready.js';
import { sideFields, sideOf, teamIdsOf } from '#rules/sides.js';

// A tap is `{kind: 'answer', teamId, state, note}` or `{kind: 'ready', teamId, ready}`.

/** Whether the match already is as the tap would leave it. */
export const holds = (match, tap) =>
  tap.kind === 'ready'
    ? isReady(match, tap.teamId) === tap.ready
    : ['teamId', 'state', 'note'].every((field) => match.myAnswer?.[field] === tap[field]);

const withSide = (match, teamId, values) => ({ ...match, ...sideFields(match, teamId, values) });

/** The server's recount of one side, after an answer went from `before` to `after`. */
function recounted(match, teamId, before, after) {
  const yeses = (answer) => Number(answer?.teamId === teamId && answer.state === 'yes');
  const yesCount = sideOf(match, teamId).yesCount - yeses(before) + yeses(after);
  const lost = losesReady({ match, teamId, yesCount }) && { ready: false };
  return withSide(match, teamId, { yesCount, ...lost });
}

function withAnswer(match, { teamId, state, note, at }, userId) {
  const myAnswer = { teamId, state, note };
  // A member of both teams has a row in each squad, until their answer picks one.
  const mine = match.availability?.find((member) => member.userId === userId);
  const availability = match.availability
    ?.filter((member) => member === mine || member.userId !== userId)
    .map((member) => (member === mine ? { ...mine, ...myAnswer, updatedAt: at } : member));
  return teamIdsOf(match).reduce(
    (sofar, side) => recounted(sofar, side, match.myAnswer, myAnswer),
    { ...match, myAnswer, availability },
  );
}

function withReady(match, { teamId, ready }) {
  const marked = withSide(match, teamId, { ready, ...(ready && { cleared: false }) });
  return recounted(marked, teamId);
}

/** The optimistic update: the match as these taps will leave it. One already counted adds nothing. */
export const withTaps = (match, taps, userId) =>
  taps.reduce(
    (sofar, tap) => (tap.kind === 'ready' ? withReady : withAnswer)(sofar, tap, userId),
    match,
  );
