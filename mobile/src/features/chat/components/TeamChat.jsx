import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { TeamLogo } from '../../../components/TeamLogo';
import { useMyTeams } from '../../teams/queries';
import { ChatButton } from './ChatButton';

/** On a team's page: its leaders' own chat, or those that the user's teams have with it. */
export function TeamChat({ team }) {
  const { t } = useTranslation();
  const myTeams = useMyTeams().data ?? [];
  if (isLeader(team.viewer.role)) {
    return <ChatButton round teamIds={[team.id]} title={t('chat.leaders')} />;
  }
  const rivals = myTeams
    .filter((mine) => mine.id !== team.id && mine.sport === team.sport)
    .filter((mine) => isLeader(mine.viewer.role));
  return rivals.map((mine) => (
    <ChatButton
      key={mine.id}
      round
      ifOpened
      picture={rivals.length > 1 ? <TeamLogo team={mine} size="xs" /> : null}
      teamIds={[mine.id, team.id]}
      title={t('chat.openAs', { name: mine.name })}
    />
  ));
}
