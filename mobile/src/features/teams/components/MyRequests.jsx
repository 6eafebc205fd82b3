import { useTranslation } from 'react-i18next';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { useTapGuard } from '../../../components/useTapGuard';
import { PendingCard } from '../../rosters/components/PendingCard';

/** The teams of a `useMyRequests`. Most people have none, so it takes no room until there are. */
export function MyRequests({ query }) {
  const { t } = useTranslation();
  // The next card takes the place of one that is withdrawn.
  const guard = useTapGuard(query.data?.length);
  if (!query.data) return <Failure error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) return null;
  return (
    <Section title={t('joining.myRequests')} count={query.data.length}>
      {query.data.map((team) => (
        <PendingCard key={team.id} team={team} guard={guard} />
      ))}
    </Section>
  );
}
