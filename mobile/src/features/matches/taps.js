import { isReady, losesReady } from '#rules/ready.js';
import { sideFields, sideOf, teamIdsOf } from '#rules/sides.js';
import { keepsTurn, queueOf, shareOf, waitsBehind } from '#rules/squads.js';

// A tap is one of these. An answer with a `userId` is a leader's, for that player.
//   {kind: 'answer', teamId, state, note}    {kind: 'answer', teamId, state, userId}
//   {kind: 'ready', teamId, ready}           {kind: 'paid', teamId, paid, userId}

const rowOf = (match, { userId, teamId }) =>
  match.availability?.find((row) => row.userId === userId && row.teamId === teamId);

/** Whether the match already is as the tap would leave it. */
export function holds(match, tap) {
  if (tap.kind === 'ready') return isReady(match, tap.teamId) === tap.ready;
  if (tap.kind === 'paid') return rowOf(match, tap)?.paid === tap.paid;
  if (tap.userId) return rowOf(match, tap)?.state === tap.state;
  const { myAnswer } = match;
  return (
    !myAnswer?.setBy && ['teamId', 'state', 'note'].every((name) => myAnswer?.[name] === tap[name])
  );
}

const withSide = (match, teamId, values) => ({ ...match, ...sideFields(match, teamId, values) });

/** The server's recount of one side, after an answer went from `before` to `after`. */
function recounted(match, teamId, before, after) {
  const yeses = (answer) => Number(answer?.teamId === teamId && answer.state === 'yes');
  const yesCount = sideOf(match, teamId).yesCount - yeses(before) + yeses(after);
  const lost = losesReady({ match, teamId, yesCount }) && { ready: false };
  const squads = match.squads.map((squad) =>
    squad.teamId === teamId ? { ...squad, share: shareOf(squad, yesCount) } : squad,
  );
  return { ...withSide(match, teamId, { yesCount, ...lost }), squads };
}

const recountedAll = (match, before, after) =>
  teamIdsOf(match).reduce((sofar, teamId) => recounted(sofar, teamId, before, after), match);

/** The match with these rows, and what follows from them: who waits, and the user's own answer. */
function withRows(match, rows, myId) {
  const waiting = match.squads.flatMap(({ teamId, maxPlayers }) => {
    const side = rows.filter((row) => row.teamId === teamId);
    return queueOf(side, maxPlayers).waiting;
  });
  const availability = rows.map((row) =>
    match.viewer.teamIds.includes(row.teamId) ? { ...row, waiting: waiting.includes(row) } : row,
  );
  const mine = availability.find((row) => row.userId === myId && row.state);
  return { ...match, availability, ...(mine && { myAnswer: mine, myEarlierState: null }) };
}

/** A list's copy of a match has no rows, so it can preview only the user's own answer. */
function withListedAnswer(match, { teamId, state, note, userId }) {
  if (userId) return match;
  const before = match.myAnswer;
  const stays = before?.teamId === teamId;
  const { maxPlayers } = match.squads.find((squad) => squad.teamId === teamId) ?? {};
  const waitsNow =
    stays && before.state === 'yes'
      ? before.waiting
      : waitsBehind(sideOf(match, teamId).yesCount, maxPlayers);
  const waiting = state === 'yes' && waitsNow;
  const paid = stays && before.paid;
  const myAnswer = { teamId, state, note, waiting, paid, setBy: null, setByName: null };
  return recountedAll({ ...match, myAnswer, myEarlierState: null }, before, myAnswer);
}

function withAnswer(match, tap, myId) {
  if (!match.availability) return withListedAnswer(match, tap);
  const { teamId, state, at } = tap;
  const userId = tap.userId ?? myId;
  const rows = match.availability;
  // A member of both teams has a row in each squad, until their answer picks one.
  const before = rowOf(match, { userId, teamId }) ?? rows.find((row) => row.userId === userId);
  // A leader cannot take someone from the other side, and changes nothing by repeating an answer.
  if (!before || (tap.userId && (before.teamId !== teamId || before.state === state))) return match;

  const lastTurn = Math.max(0, ...rows.map(({ turn }) => turn));
  const after = {
    ...before,
    teamId,
    state,
    note: tap.userId ? before.note : tap.note,
    turn: keepsTurn(before, tap, match, at) ? before.turn : lastTurn + 1,
    paid: before.teamId === teamId && before.paid,
    setBy: tap.userId ? myId : null,
    setByName: null,
    byLink: false,
    earlierState: null,
    updatedAt: at,
  };
  const answered = rows
    .filter((row) => row === before || row.userId !== userId)
    .map((row) => (row === before ? after : row));
  return withRows(recountedAll(match, before, after), answered, myId);
}

function withPaid(match, tap, myId) {
  const payer = rowOf(match, tap);
  if (!payer) return match;
  const rows = match.availability.map((row) => (row === payer ? { ...row, paid: tap.paid } : row));
  return withRows(match, rows, myId);
}

function withReady(match, { teamId, ready }) {
  const marked = withSide(match, teamId, { ready, ...(ready && { cleared: false }) });
  return recounted(marked, teamId);
}

const PREVIEWS = { answer: withAnswer, paid: withPaid, ready: withReady };

/** The optimistic update: the match as these taps will leave it. One already counted adds nothing. */
export const withTaps = (match, taps, myId) =>
  taps.reduce((sofar, tap) => PREVIEWS[tap.kind](sofar, tap, myId), match);
