import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { sizes, space } from '../../../theme/tokens';

/** Avatar, name and username. `children` sit at the far end, or beneath when there is no room. */
export function PersonLine({ person, isMe, children }) {
  const { t } = useTranslation();
  const name = person.displayName ?? t('terms.deletedUser');
  return (
    <View style={styles.line}>
      <Avatar name={name} url={person.avatarUrl} ring={isMe} />
      <View style={styles.details}>
        <View style={styles.names}>
          <Text variant="strong">{isMe ? t('rosters.you', { name }) : name}</Text>
          {person.username ? (
            <Text variant="caption" color="secondary">
              {t('common.username', { username: person.username })}
            </Text>
          ) : null}
        </View>
        <View>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  names: { flex: 1, minWidth: sizes.name, gap: space.xxs },
});
