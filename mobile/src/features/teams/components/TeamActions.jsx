import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { TeamChat } from '../../chat/components/TeamChat';
import { JoinButton } from '../../rosters/components/JoinButton';
import { useMyTeams } from '../queries';
import { InvitePrompt } from './InvitePrompt';

/** What this user can do with a team: visitors join, members invite, and leaders challenge. */
export function TeamActions({ team }) {
  const { t } = useTranslation();
  const myTeams = useMyTeams().data ?? [];
  if (team.archivedAt) return <Callout icon="archive-outline" message={t('teams.archived')} />;
  if (isLeader(team.viewer.role)) {
    return (
      <>
        <InvitePrompt team={team} />
        <ChallengeButton
          variant={team.memberCount === 1 ? 'secondary' : 'primary'}
          title={t('teams.challengeOther')}
          params={{ fromTeamId: team.id }}
        />
        <TeamChat team={team} />
      </>
    );
  }
  const leadsRival = myTeams.some(
    (mine) => mine.id !== team.id && mine.sport === team.sport && isLeader(mine.viewer.role),
  );
  return (
    <>
      {team.viewer.role ? <InvitePrompt team={team} /> : null}
      {leadsRival && (
        <ChallengeButton title={t('teams.challenge')} params={{ toTeamId: team.id }} />
      )}
      <JoinButton team={team} variant={leadsRival ? 'secondary' : 'primary'} />
      <TeamChat team={team} />
    </>
  );
}

function ChallengeButton({ title, variant, params }) {
  const navigation = useNavigation();
  return (
    <Button
      write
      variant={variant}
      icon="sword-cross"
      title={title}
      onPress={() => navigation.navigate('ChallengeComposer', params)}
    />
  );
}
