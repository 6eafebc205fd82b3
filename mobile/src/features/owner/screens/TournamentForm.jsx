import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useTournament } from '../../tournaments/queries';
import { OwnersOnly } from '../components/OwnersOnly';
import { TournamentEditor } from '../components/TournamentEditor';

/** Edits the tournament that `tournamentId` names, or with none creates one. */
export function TournamentForm({ route }) {
  const { t } = useTranslation();
  const id = route.params?.tournamentId;
  const query = useTournament(id);
  return (
    <Page header={<Header back title={t(id ? 'tournaments.edit' : 'tournaments.new')} />}>
      {id ? (
        <QueryState query={query}>
          {(tournament) => (
            <OwnersOnly ownerId={tournament.organiserId} refusal="not_organiser">
              <TournamentEditor key={id} tournament={tournament} />
            </OwnersOnly>
          )}
        </QueryState>
      ) : (
        <OwnersOnly>
          <TournamentEditor />
        </OwnersOnly>
      )}
    </Page>
  );
}
