import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { useTapGuard } from '../../../components/useTapGuard';
import { ApprovedFirst } from './ApprovedFirst';
import { PendingCard } from './PendingCard';

/** The teams of a `useMyRequests`. Most people have none, so it takes no room until there are. */
export function MyRequests({ query }) {
  const { t } = useTranslation();
  // The next card takes the place of one that is withdrawn.
  const guard = useTapGuard(query.data?.length);
  const [approved, setApproved] = useState(null);
  useFocusEffect(useCallback(() => () => setApproved(null), []));
  if (!query.data) return <Failure error={query.error} onRetry={query.refetch} />;
  const teams = query.data.filter((team) => team.id !== approved?.id);
  return (
    <>
      {approved && <ApprovedFirst team={approved} />}
      {teams.length > 0 && (
        <Section title={t('joining.myRequests')} count={teams.length}>
          {teams.map((team) => (
            <PendingCard
              key={team.id}
              team={team}
              guard={guard}
              onApprovedFirst={() => setApproved(team)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
