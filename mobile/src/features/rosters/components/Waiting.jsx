import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useWithdraw, wasApprovedFirst } from '../joinQueries';
import { ApprovedFirst } from './ApprovedFirst';

/** The user's own request, if one waits, with the way to take it back and what came of that. */
export function Waiting({ team, title, sent }) {
  const { t } = useTranslation();
  const withdraw = useWithdraw(team.id);
  const { status } = team.viewer;
  const { reset } = withdraw;
  // A failure is about one request, and must not greet the next.
  useEffect(() => void (status || reset()), [status, reset]);

  if (status && wasApprovedFirst(withdraw.error)) return <ApprovedFirst team={team} />;
  if (status !== 'requested') return null;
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
