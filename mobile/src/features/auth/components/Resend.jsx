import { useTranslation } from 'react-i18next';
import { SECOND, msBetween } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { useNow } from '../../../utils/clock';
import { useRequestCode } from '../queries';

export function Resend({ contact, resendAt }) {
  const { t } = useTranslation();
  const resend = useRequestCode();
  const now = useNow(SECOND);
  const seconds = Math.ceil(msBetween(now, resend.data?.resendAt ?? resendAt) / SECOND);
  if (seconds > 0) {
    return (
      <>
        {resend.isSuccess && <Callout tone="success" message={t('auth.resent')} />}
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
        onPress={() => resend.mutate({ contact })}
      />
    </>
  );
}
