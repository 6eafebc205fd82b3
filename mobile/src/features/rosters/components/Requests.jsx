import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { useDecideRequest } from '../queries';
import { RequestCard } from './RequestCard';

/** The requests that wait for a team's leaders. */
export function Requests({ team }) {
  const { t } = useTranslation();
  // One write for the whole list: its outcome has to outlive the card that it removes.
  const decide = useDecideRequest(team.id);
  return (
    <>
      <Failure error={decide.error} onRetry={decide.retry} />
      {decide.isSuccess && <Decided {...decide.variables} />}
      {team.requests.map((person) => (
        <RequestCard key={person.userId} person={person} decide={decide} />
      ))}
      {team.requests.length === 0 && (
        <EmptyState
          icon="account-clock-outline"
          title={t('rosters.noRequests')}
          hint={t('rosters.alone', { username: team.username })}
        />
      )}
    </>
  );
}

function Decided({ person, decision }) {
  const { t } = useTranslation();
  const name = person.displayName;
  return decision === 'approve' ? (
    <Callout tone="success" message={t('rosters.approved', { name })} />
  ) : (
    <Callout message={t('rosters.declined', { name })} />
  );
}
