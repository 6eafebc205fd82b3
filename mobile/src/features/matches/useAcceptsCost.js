import { useTranslation } from 'react-i18next';
import { costsReady } from '#rules/ready.js';
import { sideOf } from '#rules/sides.js';
import { useConfirm } from '../../components/Confirm';
import { teamOf } from './fixture';

/**
 * Gives `ifAccepted({before, after, name?, isLeaving?}, go)`, which asks first if an answer's change
 * would cost its team its ready, or if it `isLeaving` the match, as a stand-in's no is. `name` is the
 * player's, when a leader answers for them.
 */
export function useAcceptsCost(match) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function ifAccepted({ before, after, name, isLeaving }, go) {
    const { teamId } = before ?? after;
    const { yesCount } = sideOf(match, teamId);
    const takesYes = before?.state === 'yes' && (after.state !== 'yes' || after.teamId !== teamId);
    const isCostly = takesYes && costsReady({ match, teamId, yesCount });
    if (!isCostly && !isLeaving) return go();

    const params = {
      context: name && 'player',
      name,
      team: teamOf(match, teamId).name,
      left: yesCount - 1,
      minimum: match.minimum,
    };
    const say = (key, more) =>
      t(`${isLeaving ? 'standIns.end' : 'matches.cost'}.${key}`, { ...params, ...more });
    const message = say('message');
    const accepted = await confirm({
      title: say('title'),
      message: isLeaving && isCostly ? say('cost', { message }) : message,
      confirmTitle: say('confirm'),
      cancelTitle: say('cancel'),
      danger: true,
    });
    if (accepted) go();
  };
}
