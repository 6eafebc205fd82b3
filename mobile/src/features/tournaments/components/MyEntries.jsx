import { useTranslation } from 'react-i18next';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { useTapGuard } from '../../../components/useTapGuard';
import { useEnter } from '../queries';
import { useEnding } from '../useEnding';
import { EntryCard } from './EntryCard';

/** The teams that the user leads: to enter, to answer an invitation for, or to withdraw. */
export function MyEntries({ tournament }) {
  const { t } = useTranslation();
  const { myTeams } = tournament;
  const guard = useTapGuard(myTeams.map(({ status }) => status).join());
  if (myTeams.length === 0) return null;
  return (
    <Section title={t('tournaments.myTeams', { count: myTeams.length })}>
      {myTeams.map((team) => (
        // A new status starts afresh, so that no Retry outlives the step that it was for.
        <MyEntry
          key={`${team.id} ${team.status}`}
          tournament={tournament}
          team={team}
          guard={guard}
        />
      ))}
    </Section>
  );
}

function MyEntry({ tournament, team, guard }) {
  const { t } = useTranslation();
  const entering = useEnter(tournament.id);
  const ending = useEnding(tournament, 'leader');
  const status = team.status ?? 'none';
  const canAccept = status === 'added' && !tournament.cancelledAt;

  const enter = { busy: entering.isPending, onPress: () => entering.mutate(team.id) };
  const end = { variant: 'neutral', busy: ending.write.isPending, onPress: () => ending.ask(team) };
  const steps = {
    added: [{ name: 'decline', ...end }, ...(canAccept ? [{ name: 'accept', ...enter }] : [])],
    requested: [{ name: 'withdrawRequest', ...end }],
    accepted: [{ name: 'withdraw', ...end }],
  };
  return (
    <>
      <EntryCard
        team={team}
        subtitle={t(`tournaments.entryStatus.${status}`)}
        highlighted={canAccept}
        steps={steps[status] ?? [{ name: 'ask', variant: 'secondary', ...enter }]}
        guard={guard}
      />
      <Failure error={entering.error} onRetry={entering.retry} />
      <Failure error={ending.write.error} onRetry={ending.write.retry} />
    </>
  );
}
