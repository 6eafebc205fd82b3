import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelMatch } from '../matches/queries';
import { useSendChallenge } from './queries';

/**
 * Sends a challenge, then cancels the match that it replaces, if there is one. In that order, a
 * refused challenge leaves the match on. `halfway` says that only the cancel is left to retry.
 */
export function useSendOrMove(moving) {
  const { t } = useTranslation();
  const send = useSendChallenge();
  const cancel = useCancelMatch(moving?.id);
  const [halfway, setHalfway] = useState(false);
  if (!moving) return send;

  async function mutateAsync(terms) {
    const { proposedAt } = send.data ?? (await send.mutateAsync(terms));
    await cancel
      .mutateAsync({ reason: t('matches.move.reason', { proposedAt }) })
      .catch((error) => {
        if (error.code === 'match_cancelled') return;
        setHalfway(true);
        throw error;
      });
  }
  return { mutateAsync, halfway };
}
