import { useState } from 'react';
import { useOnline } from '../../api/online';
import { useAskForNotifications } from '../notices/permission';
import { useAcceptsCost } from './useAcceptsCost';
import { useTap } from './useTaps';

/**
 * The user's `answer` to an optimistic match, the side (`teamId`) that it is for, and
 * `change({state?, note?, teamId?})`, which asks first if it would cost the team its ready.
 */
export function useMyAnswer(match) {
  const online = useOnline();
  const ifAccepted = useAcceptsCost(match);
  const askForNotifications = useAskForNotifications();
  const sent = useTap(match, 'answer');
  const answer = match.myAnswer;
  const [pickedId, setPickedId] = useState(null);
  const [needsSide, setNeedsSide] = useState(false);
  const { teamIds } = match.viewer;
  const teamId = answer?.teamId ?? (teamIds.length > 1 ? pickedId : teamIds[0]);

  function change(changes) {
    // The server replaces the note along with the answer, and one that was not sent is not lost.
    // A note was written for one team's eyes, so it does not follow a switch of sides.
    const side = changes.teamId ?? teamId;
    const { note = null } = [sent.tap, answer].find((each) => each?.teamId === side) ?? {};
    const next = { teamId, state: answer?.state, note, ...changes };
    setNeedsSide(!next.teamId);
    if (!next.teamId) return;
    ifAccepted({ before: answer, after: next }, () => {
      sent.send(next);
      if (!answer) askForNotifications();
    });
  }

  function pickSide(id) {
    setPickedId(id);
    setNeedsSide(false);
    if (answer) change({ teamId: id });
  }

  return { answer, teamId, needsSide, sent, locked: !online, change, pickSide };
}
