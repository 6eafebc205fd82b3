import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { space } from '../../../theme/tokens';
import { useMe } from '../../profile/queries';
import { PersonLine } from './PersonLine';
import { RoleBadge } from './RoleBadge';

export function Roster({ team }) {
  const { t } = useTranslation();
  const me = useMe();
  const alone = team.viewer.role && team.memberCount === 1;
  return (
    <>
      <View role="list" aria-label={t('teams.tabs.roster')} style={styles.list}>
        {team.members.map((member) => (
          <MemberCard key={member.userId} member={member} isMe={member.userId === me.id} />
        ))}
      </View>
      {alone ? (
        <Callout icon="account-plus" message={t('rosters.alone', { username: team.username })} />
      ) : null}
    </>
  );
}

function MemberCard({ member, isMe }) {
  return (
    <Card accessible role="listitem" highlighted={isMe} style={styles.member}>
      <PersonLine person={member} isMe={isMe}>
        <RoleBadge role={member.role} />
      </PersonLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  member: { padding: space.md },
});
