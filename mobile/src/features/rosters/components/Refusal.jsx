import { useTranslation } from 'react-i18next';
import { problem } from '#rules/problems.js';
import { problemText } from '../../../api/errors';
import { Callout } from '../../../components/Callout';

/** Tells a player that a leader declined or removed them. `retryAt` is null once they may ask again. */
export function Refusal({ reason, retryAt }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone={retryAt ? 'warning' : 'neutral'}
      icon="account-cancel-outline"
      title={t(`rosters.refusal.${reason}`)}
      message={retryAt && problemText(problem('join_too_soon', { retryAt }))}
    />
  );
}
