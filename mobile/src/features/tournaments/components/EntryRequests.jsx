import { useTranslation } from 'react-i18next';
import { CappedList } from '../../../components/CappedList';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { useTapGuard } from '../../../components/useTapGuard';
import { useApproveEntry } from '../queries';
import { useEnding } from '../useEnding';
import { EntryCard } from './EntryCard';

/** The teams that wait for the organiser's answer. */
export function EntryRequests({ tournament }) {
  const { t } = useTranslation();
  const { id, requests } = tournament;
  const approving = useApproveEntry(id);
  const ending = useEnding(tournament, 'organiser');
  // The next card takes the place of one that is answered.
  const guard = useTapGuard(requests.length);

  const stepsFor = (team) => [
    { name: 'decline', variant: 'danger', icon: 'close', onPress: () => ending.ask(team) },
    {
      name: 'approve',
      icon: 'check',
      busy: approving.isPending && approving.variables === team.entryId,
      onPress: () => approving.mutate(team.entryId),
    },
  ];
  return (
    <>
      <Failure error={approving.error} onRetry={approving.retry} />
      <Failure error={ending.write.error} onRetry={ending.write.retry} />
      {requests.length > 0 && (
        <Section title={t('tournaments.requests')} count={requests.length}>
          <CappedList
            items={requests}
            renderItem={(team) => (
              <EntryCard key={team.entryId} team={team} steps={stepsFor(team)} guard={guard} />
            )}
          />
        </Section>
      )}
    </>
  );
}
