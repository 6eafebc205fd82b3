import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText, isRetryable } from '../api/errors';
import { Callout } from './Callout';
import { useErrorRef } from './RevealingScroll';

/** Why a request failed, with Retry when trying again could help. Draws nothing with no `error`. */
export function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  const view = useErrorRef(Boolean(error));
  if (!error) return null;
  const retry = {
    title: t('common.retry'),
    icon: 'refresh',
    write: true,
    onPress: () => onRetry(),
  };
  return (
    <View ref={view}>
      <Callout
        tone="error"
        message={errorText(error)}
        action={onRetry && isRetryable(error) ? retry : undefined}
      />
    </View>
  );
}
