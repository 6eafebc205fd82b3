import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { SkillBadge } from '../../../components/SkillBadge';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { SPORT_ICONS } from '../../../utils/options';
import { usePlaces } from '../../places/queries';

export function ProfileCard({ user }) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(user.cityId);
  return (
    <Card variant="form">
      <View style={styles.identity}>
        <Avatar ring size="xl" name={user.displayName} url={user.avatarUrl} />
        <View style={styles.names}>
          {user.role && (
            <Text variant="overline" color="accent">
              {t(`terms.userRole.${user.role}`)}
            </Text>
          )}
          <Text variant="title" level={2}>
            {user.displayName}
          </Text>
          <Text color="secondary">{t('common.username', { username: user.username })}</Text>
        </View>
      </View>
      <View style={styles.badges}>
        {city ? <Badge icon="map-marker" label={city} /> : null}
        <SkillBadge skill={user.skill} />
        {user.sports.map((sport) => (
          <Badge
            key={sport}
            tone="accent"
            icon={SPORT_ICONS[sport]}
            label={t(`terms.sport.${sport}`)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1, gap: space.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
