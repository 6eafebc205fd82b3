import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REJOIN_WAIT } from '#rules/limits.js';
import { isLeader } from '#rules/roster.js';
import { waitEndsAt } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { HiddenCallout } from '../../../components/Hidden';
import { IconButton } from '../../../components/IconButton';
import { radii, space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { TeamChat } from '../../chat/components/TeamChat';
import { Invitation } from '../../rosters/components/Invitation';
import { Refusal } from '../../rosters/components/Refusal';
import { RequestStrip } from '../../rosters/components/RequestStrip';
import { Waiting } from '../../rosters/components/Waiting';
import { useAnswerInvitation, useMyInvitations } from '../../rosters/joinQueries';
import { InviteSheet } from '../../teams/components/InviteSheet';
import { useMyTeams } from '../../teams/queries';

/** The names of what this user can do with a team, the main one first. */
function actionsOf(team, { leadsRival, mayAsk }) {
  const { role, status } = team.viewer;
  if (isLeader(role)) {
    return team.memberCount > 1 ? ['newMatch', 'invite'] : ['invite', 'newMatch'];
  }
  return [role && 'invite', leadsRival && 'challenge', !status && mayAsk && 'join'].filter(Boolean);
}

/** Where a visitor's request stands, and then one main action with the rest as round buttons. */
export function TeamActions({ team, onShowRequests }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const myTeams = useMyTeams().data ?? [];
  const [inviting, setInviting] = useState(false);
  const invitation = useMyInvitations().items.find(({ id }) => id === team.id)?.invitation;
  const answer = useAnswerInvitation();
  if (team.hiddenAt) return <HiddenCallout kind="team" />;
  if (team.archivedAt) return <Callout icon="archive-outline" message={t('teams.archived')} />;

  function showRequests() {
    setInviting(false);
    onShowRequests();
  }

  const opens = (screen, params) => ({
    write: true,
    onPress: () => navigation.navigate(screen, params),
  });
  const buttons = {
    invite: {
      icon: 'share-variant',
      label: t('teams.invite.action'),
      onPress: () => setInviting(true),
    },
    join: {
      icon: 'account-plus',
      label: t('joining.title'),
      ...opens('JoinTeam', { username: team.username }),
    },
    challenge: {
      icon: 'sword-cross',
      label: t('teams.challenge'),
      ...opens('ChallengeComposer', { toTeamId: team.id }),
    },
    newMatch: {
      icon: 'calendar-plus',
      label: t('home.newMatch'),
      ...opens('NewMatch', { teamId: team.id }),
    },
  };
  const { status } = team.viewer;
  const refusal = status || invitation ? null : team.refusal;
  const retryAt = waitEndsAt(refusal?.at, REJOIN_WAIT, now);
  const leadsRival = myTeams.some(
    (mine) => mine.id !== team.id && mine.sport === team.sport && isLeader(mine.viewer.role),
  );
  const [main, ...rest] = actionsOf(team, { leadsRival, mayAsk: !retryAt && !invitation });
  return (
    <>
      <Invitation team={team} invitation={!status && invitation} answer={answer} />
      <Waiting team={team} title={t('joining.pending')} />
      {refusal && <Refusal reason={refusal.reason} retryAt={retryAt} />}
      {main && (
        <View style={styles.row}>
          <Button
            compact
            variant={invitation ? 'secondary' : 'primary'}
            title={buttons[main].label}
            style={styles.main}
            {...buttons[main]}
          />
          {rest.map((name) => (
            <IconButton key={name} {...buttons[name]} />
          ))}
          <TeamChat team={team} />
        </View>
      )}
      {inviting && (
        <InviteSheet team={team} onClose={() => setInviting(false)}>
          <RequestStrip requests={team.requests} onPress={showRequests} />
        </InviteSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  main: { flexGrow: 1, maxWidth: '100%', borderRadius: radii.pill },
});
