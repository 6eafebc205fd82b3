import { useTranslation } from 'react-i18next';
import { whyNotDraw } from '#rules/fixtures.js';
import { problem } from '#rules/problems.js';
import { whyNotChangeTournament } from '#rules/tournaments.js';
import { problemText } from '../../../api/errors';
import { useMe } from '../../../api/me';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { DrawForm } from '../draw/DrawForm';
import { useTournament } from '../queries';

const whyNotOpen = (tournament, userId) =>
  tournament.organiserId === userId
    ? (whyNotChangeTournament(tournament) ??
      whyNotDraw(tournament.teams.length, tournament.fixtures))
    : problem('not_organiser');

export function MakeDraw({ navigation, route }) {
  const { t } = useTranslation();
  const me = useMe();
  const { tournamentId } = route.params;
  const query = useTournament(tournamentId);
  const showFixtures = () =>
    navigation.popTo('TournamentDetail', { tournamentId, tab: 'fixtures' });
  return (
    <Page header={<Header back title={t('draws.title')} />}>
      <QueryState query={query}>
        {(tournament) => {
          const reason = whyNotOpen(tournament, me.id);
          return reason ? (
            <EmptyState tone="neutral" icon="tournament" title={problemText(reason)} />
          ) : (
            <DrawForm
              tournament={tournament}
              onDrawn={() => navigation.isFocused() && showFixtures()}
            />
          );
        }}
      </QueryState>
    </Page>
  );
}
