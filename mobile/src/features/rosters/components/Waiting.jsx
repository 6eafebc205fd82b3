import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useWithdraw } from '../joinQueries';

/** The user's own request, with the way to take it back. */
export function Waiting({ team, title, sent }) {
  const { t } = useTranslation();
  const withdraw = useWithdraw(team.id);
  const look = sent ? { tone: 'success' } : { tone: 'warning', icon: 'clock-outline' };
  return (
    <>
      <Callout
        {...look}
        title={title}
        message={t('joining.waitingHint')}
        action={{
          write: true,
          variant: 'quiet',
          icon: 'undo',
          title: t('joining.withdrawRequest'),
          busy: withdraw.isPending,
          onPress: () => withdraw.mutate(),
        }}
      />
      <Failure error={withdraw.error} onRetry={withdraw.retry} />
    </>
  );
}
