import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { costsReady } from '#rules/ready.js';
import { sideOf } from '#rules/sides.js';
import { useOnline } from '../../api/online';
import { useConfirm } from '../../components/Confirm';
import { useAskForNotifications } from '../notices/permission';
import { teamOf } from './fixture';
import { useTap } from './useTaps';

/**
 * The user's `answer` to an optimistic match, the side (`teamId`) that it is for, and
 * `change({state?, note?, teamId?})`, which asks first if it would cost the team its ready.
 */
export function useMyAnswer(match) {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirm();
  const askForNotifications = useAskForNotifications();
  const sent = useTap(match, 'answer');
  const answer = match.myAnswer;
  const [pickedId, setPickedId] = useState(null);
  const [needsSide, setNeedsSide] = useState(false);
  const { teamIds } = match.viewer;
  const teamId = answer?.teamId ?? (teamIds.length > 1 ? pickedId : teamIds[0]);

  const isCostly = (next) =>
    answer?.state === 'yes' &&
    (next.state !== 'yes' || next.teamId !== teamId) &&
    costsReady({ match, teamId, yesCount: sideOf(match, teamId).yesCount });

  const acceptsCost = () =>
    confirm({
      title: t('matches.cost.title', { team: teamOf(match, teamId).name }),
      message: t('matches.cost.message', {
        left: sideOf(match, teamId).yesCount - 1,
        minimum: match.minimum,
      }),
      confirmTitle: t('matches.cost.confirm'),
      cancelTitle: t('matches.cost.cancel'),
      danger: true,
    });

  async function change(changes) {
    // The server replaces the note along with the answer, and one that was not sent is not lost.
    // A note was written for one team's eyes, so it does not follow a switch of sides.
    const side = changes.teamId ?? teamId;
    const { note = null } = [sent.tap, answer].find((each) => each?.teamId === side) ?? {};
    const next = { teamId, state: answer?.state, note, ...changes };
    setNeedsSide(!next.teamId);
    if (!next.teamId || (isCostly(next) && !(await acceptsCost()))) return;
    sent.send(next);
    if (!answer) askForNotifications();
  }

  function pickSide(id) {
    setPickedId(id);
    setNeedsSide(false);
    if (answer) change({ teamId: id });
  }

  return { answer, teamId, needsSide, sent, locked: !online, change, pickSide };
}
