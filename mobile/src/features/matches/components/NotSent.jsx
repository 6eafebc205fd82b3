import { useTranslation } from 'react-i18next';
import { errorText, isRetryable } from '../../../api/errors';
import { Callout } from '../../../components/Callout';

/** A tap that the server does not hold. `what` names it, since the screen has gone back. */
export function NotSent({ what, error, onRetry }) {
  const { t } = useTranslation();
  const retry = { title: t('common.retry'), icon: 'refresh', write: true, onPress: onRetry };
  return (
    <Callout
      tone="error"
      title={t('matches.tap.failedWhat', { what })}
      message={errorText(error)}
      action={isRetryable(error) ? retry : undefined}
    />
  );
}
