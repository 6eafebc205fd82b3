import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Strip } from '../../../components/Strip';
import { colors, radii, sizes, space } from '../../../theme/tokens';

const FACES = 3;

/** Tells a leader who is waiting to join. Nobody else is sent the `requests`. */
export function RequestStrip({ requests = [], onPress }) {
  const { t } = useTranslation();
  if (requests.length === 0) return null;
  const faces = (
    <View style={styles.faces}>
      {requests.slice(0, FACES).map(({ userId, displayName, avatarUrl }) => (
        <View key={userId} style={styles.face}>
          <Avatar name={displayName} url={avatarUrl} size="xs" />
        </View>
      ))}
    </View>
  );
  const title = t('rosters.wantToJoin', { count: requests.length, name: requests[0].displayName });
  return <Strip leading={faces} title={title} onPress={onPress} />;
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', paddingLeft: space.xs },
  face: {
    marginLeft: -space.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.ring,
    borderColor: colors.page,
    backgroundColor: colors.raised,
  },
});
