import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { useMe } from '../../profile/queries';
import { useMemberSheet } from '../useMemberSheet';
import { LeaveTeam } from './LeaveTeam';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';

export function Roster({ team }) {
  const { t } = useTranslation();
  const me = useMe();
  const sheet = useMemberSheet(team);
  return (
    <>
      <MemberSheet sheet={sheet} />
      <View role="list" aria-label={t('teams.tabs.roster')} style={styles.list}>
        {team.members.map((member) => (
          <MemberCard
            key={member.userId}
            member={member}
            isMe={member.userId === me.id}
            icon="dots-vertical"
            label={t('rosters.manage', {
              name: member.displayName,
              role: t(`terms.teamRole.${member.role}`),
            })}
            busy={sheet.pending?.userId === member.userId}
            onPress={sheet.actionsFor(member).length > 0 ? () => sheet.open(member) : undefined}
          />
        ))}
      </View>
      {team.viewer.role ? <LeaveTeam team={team} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
