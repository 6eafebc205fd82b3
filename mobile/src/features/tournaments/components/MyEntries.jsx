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
        <MyEntry key={team.id} tournament={tournament} team={team} guard={guard} />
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

  const enter = {
    busy: entering.isPending,
    onPress: () => entering.mutate({ teamId: team.id, shown: status }),
  };
  const end = { variant: 'neutral', busy: ending.write.isPending, onPress: () => ending.ask(team) };
  const steps = {
    added: [{ name: 'decline', ...end }, ...(canAccept ? [{ name: 'accept', ...enter }] : [])],
    requested: [{ name: 'withdrawRequest', ...end }],
    accepted: [{ name: 'withdraw', ...end }],
  };
  // A Retry must not outlive the status that its step was for.
  const failureOf = ({ variables, error, retry }) =>
    variables?.shown === status && <Failure error={error} onRetry={retry} />;
  return (
    <>
      <EntryCard
        team={team}
        subtitle={t(`tournaments.entryStatus.${status}`)}
        highlighted={canAccept}
        steps={steps[status] ?? [{ name: 'ask', variant: 'secondary', ...enter }]}
        guard={guard}
      />
      {failureOf(entering)}
      {failureOf(ending.write)}
    </>
  );
}
