import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { endsStandIn } from '#rules/stand-ins.js';
import { useOnline } from '../../api/online';
import { useAskForNotifications } from '../notices/permission';
import { useDropOut } from './queries';
import { useAcceptsCost } from './useAcceptsCost';
import { useTap } from './useTaps';

/**
 * The user's `answer` to an optimistic match, the side (`teamId`) that it is for, and
 * `change({state?, note?, teamId?})`, which asks first if it would cost the team its ready.
 * A stand-in's no is not a tap but the write `dropOut`, since it leaves no match to show it on.
 */
export function useMyAnswer(match) {
  const online = useOnline();
  const ifAccepted = useAcceptsCost(match);
  const askForNotifications = useAskForNotifications();
  const sent = useTap(match, 'answer');
  const answer = match.myAnswer;
  const [pickedId, setPickedId] = useState(null);
  const [needsSide, setNeedsSide] = useState(false);
  const navigation = useNavigation();
  const dropOut = useDropOut(match.id, {
    onSuccess: () => navigation.isFocused() && navigation.popTo('Tabs', { screen: 'Home' }),
  });
  const { teamIds, standInFor } = match.viewer;
  const teamId = answer?.teamId ?? (teamIds.length > 1 ? pickedId : teamIds[0]);

  function change(changes) {
    // The server replaces the note along with the answer, and one that was not sent is not lost.
    // A note was written for one team's eyes, so it does not follow a switch of sides.
    const side = changes.teamId ?? teamId;
    const { note = null } = [sent.tap, answer].find((each) => each?.teamId === side) ?? {};
    const next = { teamId, state: answer?.state, note, ...changes };
    setNeedsSide(!next.teamId);
    if (!next.teamId) return;
    const isLeaving = next.teamId === standInFor && endsStandIn(next.state);
    ifAccepted({ before: answer, after: next, isLeaving }, () => {
      if (isLeaving) return dropOut.mutate();
      if (dropOut.error) dropOut.reset();
      sent.send(next);
      if (!answer) askForNotifications();
    });
  }

  function pickSide(id) {
    setPickedId(id);
    setNeedsSide(false);
    if (answer) change({ teamId: id });
  }

  const locked = !online || dropOut.isPending;
  return { answer, teamId, needsSide, sent, dropOut, locked, change, pickSide };
}
