import { consequencesOf } from '#rules/consequences.js';
import { REJOIN_WAIT } from '#rules/limits.js';
import { isName } from '#rules/names.js';
import { whyNotRemove, whyNotSetRole } from '#rules/roster.js';
import { HOUR } from '#rules/time.js';

// `name` keys the action's words. One with a `role` gives the member that role.
export const PASS = { name: 'pass', role: 'captain', icon: 'crown' };
const PROMOTE = { name: 'promote', role: 'vice_captain', icon: 'star' };
const DEMOTE = { name: 'demote', role: 'player', icon: 'account-arrow-down' };
const STEP_DOWN = { ...DEMOTE, name: 'stepDown' };
const REMOVE = { name: 'remove', icon: 'account-remove', danger: true };
const REMOVE_NAME = { ...REMOVE, name: 'removeName' };
// Whoever may remove a name may correct it.
export const CORRECT = { name: 'correct', icon: 'pencil' };

/**
 * What `actorId` may do to a member. An action that is theirs by right, and that only a limit
 * stands in the way of, stays in the list with its `obstacle`.
 */
export function memberActions(members, actorId, member) {
  const { userId, role: current } = member;
  const forOthers = isName(member) ? [CORRECT, REMOVE_NAME] : [PROMOTE, DEMOTE, PASS, REMOVE];
  const whyNot = ({ role }) =>
    (role ? whyNotSetRole : whyNotRemove)({ members, actorId, userId, role });
  return (userId === actorId ? [STEP_DOWN] : forOthers)
    .filter((action) => action.role !== current)
    .map((action) => ({ ...action, obstacle: whyNot(action) }))
    .filter(({ obstacle }) => !obstacle || obstacle.code === 'too_many_vice_captains');
}

function questionFor(t, action, name, role) {
  const words = { name, context: role, hours: REJOIN_WAIT / HOUR };
  const say = (part) => t(`rosters.actions.${action.name}.${part}`, words);
  return {
    news: t('rosters.roleIsNow', words),
    title: say('question'),
    message: say('consequence'),
    confirmTitle: say('confirm'),
    danger: action.danger,
  };
}

/** An action on a member, as `useAskThenWrite` takes it. */
export const stepFor = (t, action, member, write) => ({
  write,
  input: { userId: member.userId, displayName: member.displayName, role: action.role },
  shown: consequencesOf.managing(member),
  question: (role) => questionFor(t, action, member.displayName, role),
});
