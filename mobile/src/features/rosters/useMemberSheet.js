import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useAskThenWrite } from '../../components/useAskThenWrite';
import { CORRECT, memberActions, stepFor } from './memberActions';
import { useEndMembership, useSetRole } from './queries';

/** Whose sheet is open, and its writes. They live here, so a failure outlasts a closed sheet. */
export function useMemberSheet(team, onRemoved) {
  const { t } = useTranslation();
  const ask = useAskThenWrite();
  const me = useMe();
  const [userId, setUserId] = useState(null);
  const [correcting, setCorrecting] = useState(false);
  const close = () => setUserId(null);
  const setRole = useSetRole(team.id, close);
  const remove = useEndMembership(team.id, (removed) => {
    close();
    onRemoved(removed);
  });
  const writes = [setRole, remove];
  const pending = writes.find((write) => write.isPending)?.variables;
  const forgetFailure = () => writes.forEach((write) => write.isError && write.reset());

  // Read from the live roster: the member may leave, or the user lose their rights, meanwhile.
  const member = team.members.find((each) => each.userId === userId);
  const actionsFor = (person) => memberActions(team.members, me.id, person);
  const actions = member ? actionsFor(member) : [];

  function take(action) {
    forgetFailure();
    if (action.name === CORRECT.name) setCorrecting(true);
    else ask(stepFor(t, action, member, action.role ? setRole : remove));
  }

  function open(person) {
    forgetFailure();
    setCorrecting(false);
    setUserId(person.userId);
  }

  const failed = writes.find((write) => write.isError);
  const visible = actions.length > 0;
  return { visible, correcting, member, actions, actionsFor, pending, failed, open, close, take };
}
