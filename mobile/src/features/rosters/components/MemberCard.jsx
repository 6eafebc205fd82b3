import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Spoken } from '../../../components/Spoken';
import { colors, sizes, space } from '../../../theme/tokens';
import { MemberBadge } from './MemberBadge';
import { PersonLine } from '../../teams/components/PersonLine';

/** A member and their role. With `onPress` it is a button, whose `icon` says `label`. */
export function MemberCard({ member, isMe, icon, busy, label, onPress, disabled }) {
  const control = onPress ? { onPress, disabled } : { accessible: true };
  return (
    <Card highlighted={isMe} style={styles.card} {...control}>
      <View style={styles.person}>
        <PersonLine person={member} isMe={isMe}>
          <MemberBadge member={member} />
        </PersonLine>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {onPress && !busy && (
        <Spoken label={label}>
          <Icon name={icon} size={sizes.icon.md} color={colors.muted} />
        </Spoken>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.md },
  person: { flex: 1 },
});
