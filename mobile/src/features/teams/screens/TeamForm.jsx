import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { EditTeam } from '../components/EditTeam';
import { NewTeam } from '../components/NewTeam';

/** Edits the team that `teamId` names, or with none creates one. */
export function TeamForm({ route }) {
  const { t } = useTranslation();
  const teamId = route.params?.teamId;
  const header = <Header back title={t(teamId ? 'teams.edit' : 'teams.create')} />;
  return teamId ? (
    <EditTeam key={teamId} header={header} teamId={teamId} />
  ) : (
    <NewTeam header={header} />
  );
}
