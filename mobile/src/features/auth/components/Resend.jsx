import { useTranslation } from 'react-i18next';
import { SIGN_IN } from '#rules/limits.js';
import { latestAttemptTime } from '#rules/sign-in.js';
import { SECOND, msBetween } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { useNow } from '../../../utils/clock';
import { useRequestCode } from '../queries';

export function Resend({ contact, askedAt, onResent }) {
  const { t } = useTranslation();
  const resend = useRequestCode();
  const now = useNow(SECOND);
  const seconds = Math.ceil((SIGN_IN.resendWait - msBetween(askedAt, now)) / SECOND);
  if (seconds > 0 && askedAt <= latestAttemptTime(now)) {
    return (
      <>
        {resend.data?.sent && <Callout tone="success" message={t('auth.resent')} />}
        <Text variant="label" color="muted" center>
          {t('auth.resendIn', { seconds })}
        </Text>
      </>
    );
  }
  return (
    <>
      <Failure error={resend.error} />
      <Button
        write
        variant="secondary"
        title={t('auth.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate({ contact }, { onSuccess: onResent })}
      />
    </>
  );
}
