import { useTranslation } from 'react-i18next';
import { errorText, isRetryable } from '../api/errors';
import { Callout } from './Callout';

/** Why a request failed, with Retry when trying again could help. Draws nothing with no `error`. */
export function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  const retry = {
    title: t('common.retry'),
    icon: 'refresh',
    write: true,
    onPress: () => onRetry(),
  };
  return (
    <Callout
      tone="error"
      message={errorText(error)}
      action={onRetry && isRetryable(error) ? retry : undefined}
    />
  );
}
