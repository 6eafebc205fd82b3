import { useTranslation } from 'react-i18next';
import { consequencesOf } from '#rules/consequences.js';
import { isDecided } from '#rules/fixtures.js';
import { useAskThenWrite } from '../../components/useAskThenWrite';
import { useEndEntry } from './queries';

const STEPS = {
  leader: { added: 'decline', requested: 'withdrawRequest', accepted: 'withdraw' },
  organiser: { added: 'remove', requested: 'decline', accepted: 'remove' },
};

/** `ask(side)` ends an entry once the user agrees, as its team's `leader` or as the `organiser`. */
export function useEnding({ id, winner, fixtures }, role) {
  const { t } = useTranslation();
  const askThenWrite = useAskThenWrite();
  const write = useEndEntry(id);

  function ask(side) {
    const { entryId, name: team } = side;
    const context = entryId === winner?.entryId ? 'winner' : undefined;
    const forfeits = fixtures.some(
      (each) => !isDecided(each) && [each.home?.entryId, each.away?.entryId].includes(entryId),
    );
    const withForfeits = (message) => (forfeits ? t('draws.forfeits', { message }) : message);
    const question = (status) => ({
      title: t(`tournaments.ending.${role}.${status}.title`, { team }),
      message: withForfeits(t(`tournaments.ending.${role}.${status}.message`, { context })),
      confirmTitle: t(`tournaments.step.${STEPS[role][status]}`),
      danger: true,
    });
    askThenWrite({ write, input: { entryId }, shown: consequencesOf.endingEntry(side), question });
  }

  return { write, ask };
}
