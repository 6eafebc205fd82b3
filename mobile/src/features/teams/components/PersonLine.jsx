import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';

/** Avatar, name and username. `children` follow the username, beneath it when there is no room. */
export function PersonLine({ person, isMe, trailing, children }) {
  const { t } = useTranslation();
  const name = person.displayName ?? t('terms.deletedUser');
  return (
    <View style={styles.line}>
      <Avatar name={name} url={person.avatarUrl} ring={isMe} />
      <View style={styles.names}>
        <Text variant="strong">{isMe ? t('rosters.you', { name }) : name}</Text>
        <View style={styles.details}>
          {person.username ? (
            <Text variant="caption" color="secondary">
              {t('common.username', { username: person.username })}
            </Text>
          ) : null}
          {children ? <View>{children}</View> : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  names: { flex: 1, gap: space.xxs },
});
