import { useState } from 'react';
import { MAX_MEMBERS } from '#rules/limits.js';
import { namesFor, resemblesName } from '#rules/names.js';
import { useApproveAll, useDecideRequest } from './queries';

// The server's ways of saying that someone else got there first.
const TOO_LATE = ['request_withdrawn', 'request_approved', 'request_declined', 'no_request'];

const idOf = (person) => `${person.userId} ${person.requestedAt}`;
const has = (people, { userId }) => people.some((person) => person.userId === userId);

/** Every request that this list has shown while open, so that no card moves under a finger. */
function useSeen(requests) {
  const [seen, setSeen] = useState([]);
  const known = new Set(seen.map(idOf));
  const fresh = requests.filter((request) => !known.has(idOf(request)));
  if (fresh.length > 0) setSeen([...seen.filter((old) => !has(fresh, old)), ...fresh]);
  return seen;
}

function outcomeOf(team, person, { decision, sending, error } = {}) {
  if (TOO_LATE.includes(error?.code)) return 'tooLate';
  if (sending) return decision === 'approve' ? 'approving' : 'declining';
  if (decision && !error) return decision === 'approve' ? 'approved' : 'declined';
  if (has(team.requests, person)) return null;
  return has(team.members, person) ? 'approved' : 'gone';
}

/**
 * A team's requests as `cards`, each `{person, lookAlike, replaced, outcome, error, decide, retry}`.
 * One with no `outcome` is `waiting`, and `approvable` with the rest unless they look like a name.
 * Decisions go out side by side, so no tap waits for the one before.
 */
export function useRequestList(team) {
  const [steps, setSteps] = useState({});
  const one = useDecideRequest(team.id);
  const all = useApproveAll(team.id);
  const mark = (people, step) =>
    setSteps((old) => ({ ...old, ...Object.fromEntries(people.map((p) => [idOf(p), step])) }));

  function decide(person, decision, replaces) {
    all.reset();
    mark([person], { decision, sending: true });
    one.mutateAsync({ person, decision, replaces }).then(
      () => mark([person], { decision, replaces }),
      (error) => mark([person], { decision, replaces, error }),
    );
  }

  const cards = useSeen(team.requests).map((person) => {
    const step = steps[idOf(person)];
    return {
      person,
      lookAlike: namesFor(team.members, person).find(({ likely }) => likely),
      replaced: step?.error ? undefined : step?.replaces,
      outcome: outcomeOf(team, person, step),
      error: step?.error,
      decide: (decision, replaces) => decide(person, decision, replaces),
      retry: () => decide(person, step.decision, step.replaces),
    };
  });
  const waiting = cards.filter((card) => !card.outcome).map((card) => card.person);
  const approvable = waiting.filter((person) => !resemblesName(team.members, person));

  function approveAll() {
    const fitting = approvable.slice(0, MAX_MEMBERS - team.memberCount);
    mark(fitting, { decision: 'approve', sending: true });
    // The team in the reply then says what became of each.
    const settle = () => mark(fitting, undefined);
    all.mutateAsync(approvable.map((person) => person.userId)).then(settle, settle);
  }

  const leftOut = all.isSuccess ? approvable.filter((p) => all.variables.includes(p.userId)) : [];
  return { cards, waiting, approvable, approveAll, all, leftOutCount: leftOut.length };
}
