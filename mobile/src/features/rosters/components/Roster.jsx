import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFirstFew } from '../../../components/useFirstFew';
import { space } from '../../../theme/tokens';
import { useMe } from '../../profile/queries';
import { useMemberSheet } from '../useMemberSheet';
import { LeaveTeam } from './LeaveTeam';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';

export function Roster({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const sheet = useMemberSheet(team);
  const members = useFirstFew(team.members);

  function controlFor(member) {
    const named = { name: member.displayName };
    if (sheet.actionsFor(member).length > 0) {
      const label = t('rosters.manage', named);
      return { icon: 'dots-vertical', label, onPress: () => sheet.open(member) };
    }
    const onPress = () => navigation.navigate('Player', { userId: member.userId });
    return { icon: 'chevron-right', label: t('rosters.view', named), onPress };
  }

  return (
    <>
      <MemberSheet sheet={sheet} />
      <View role="list" aria-label={t('teams.tabs.roster')} style={styles.list}>
        {members.map((member) => (
          <MemberCard
            key={member.userId}
            member={member}
            isMe={member.userId === me.id}
            busy={sheet.pending?.userId === member.userId}
            {...controlFor(member)}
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
