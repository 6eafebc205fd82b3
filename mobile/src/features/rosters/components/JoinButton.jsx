import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useJoinTeam } from '../queries';

/** A visitor's way into a team, and then where their request stands. */
export function JoinButton({ team, variant }) {
  const { t } = useTranslation();
  if (team.viewer.status === 'active') return null;
  if (team.viewer.status !== 'requested') return <Ask team={team} variant={variant} />;
  return (
    <Callout
      tone="warning"
      icon="clock-outline"
      title={t('rosters.pending')}
      message={t('rosters.sentHint')}
    />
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
