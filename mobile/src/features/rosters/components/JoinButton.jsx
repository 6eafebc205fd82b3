import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useMe } from '../../profile/queries';
import { useEndMembership, useJoinTeam } from '../queries';

/** A visitor's way into a team, and then where their request stands. */
export function JoinButton({ team, variant }) {
  if (team.viewer.status === 'active') return null;
  if (team.viewer.status !== 'requested') return <Ask team={team} variant={variant} />;
  return <Waiting team={team} />;
}

function Waiting({ team }) {
  const { t } = useTranslation();
  const me = useMe();
  const withdraw = useEndMembership(team.id);
  return (
    <>
      <Callout
        tone="warning"
        icon="clock-outline"
        title={t('rosters.pending')}
        message={t('rosters.sentHint')}
        action={{
          write: true,
          title: t('rosters.withdraw'),
          busy: withdraw.isPending,
          onPress: () => withdraw.mutate({ userId: me.id }),
        }}
      />
      <Failure error={withdraw.error} onRetry={withdraw.retry} />
    </>
  );
}

function Ask({ team, variant }) {
  const { t } = useTranslation();
  const join = useJoinTeam();
  return (
    <>
      <Button
        write
        variant={variant}
        icon={join.isSuccess ? 'check' : 'account-plus'}
        title={t(join.isSuccess ? 'rosters.sent' : 'rosters.joinTeam')}
        busy={join.isPending}
        onPress={() => join.mutate({ username: team.username })}
      />
      <Failure error={join.error} onRetry={join.retry} />
    </>
  );
}
