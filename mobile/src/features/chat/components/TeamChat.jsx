import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { useMyTeams } from '../../teams/queries';
import { ChatButton } from './ChatButton';

/** On a team's page: its leaders' own chat, or those that the user's teams have with it. */
export function TeamChat({ team }) {
  const { t } = useTranslation();
  const myTeams = useMyTeams().data ?? [];
  if (isLeader(team.viewer.role)) {
    return <ChatButton teamIds={[team.id]} title={t('chat.leaders')} />;
  }
  return myTeams
    .filter((mine) => mine.id !== team.id && mine.sport === team.sport)
    .filter((mine) => isLeader(mine.viewer.role))
    .map((mine) => (
      <ChatButton
        key={mine.id}
        ifOpened
        teamIds={[mine.id, team.id]}
        title={t('chat.openAs', { name: mine.name })}
      />
    ));
}
