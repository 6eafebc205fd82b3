import { useTranslation } from 'react-i18next';
import { costsReady } from '#rules/ready.js';
import { sideOf } from '#rules/sides.js';
import { useConfirm } from '../../components/Confirm';
import { teamOf } from './fixture';

/**
 * Gives `ifAccepted({before, after, name?}, go)`, which asks first if an answer's change would cost
 * its team its ready. `name` is the player's, when a leader answers for them.
 */
export function useAcceptsCost(match) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function ifAccepted({ before, after, name }, go) {
    const teamId = before?.teamId;
    const { yesCount } = sideOf(match, teamId);
    const takesYes = before?.state === 'yes' && (after.state !== 'yes' || after.teamId !== teamId);
    if (!takesYes || !costsReady({ match, teamId, yesCount })) return go();

    const context = name && 'player';
    const accepted = await confirm({
      title: t('matches.cost.title', { team: teamOf(match, teamId).name }),
      message: t('matches.cost.message', {
        context,
        name,
        left: yesCount - 1,
        minimum: match.minimum,
      }),
      confirmTitle: t('matches.cost.confirm'),
      cancelTitle: t('matches.cost.cancel', { context }),
      danger: true,
    });
    if (accepted) go();
  };
}
