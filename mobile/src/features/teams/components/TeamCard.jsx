import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { usePlaces } from '../../places/queries';
import { RoleBadge } from '../../rosters/components/RoleBadge';
import { fairPlayText } from '../fairPlayText';

/** A team in a list, with the user's own standing in it. It opens the team. */
export function TeamCard({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = usePlaces().nameOf(team.cityId);
  const facts = [
    t(`terms.sport.${team.sport}`),
    city,
    t('teams.memberCount', { count: team.memberCount }),
  ].filter(Boolean);
  return (
    <Card onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}>
      <View style={styles.top}>
        <TeamLogo team={team} size="lg" />
        <View style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {team.name}
          </Text>
          <Text variant="caption" color="secondary">
            {t('common.username', { username: team.username })}
          </Text>
          <Text variant="caption" color="muted">
            {facts.join(t('teams.separator'))}
          </Text>
        </View>
        <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />
      </View>
      <View style={styles.badges}>
        <Standing team={team} />
        <Badge
          icon="handshake"
          label={t('common.valued', {
            label: t('teams.stats.fairPlay'),
            value: fairPlayText(t, team),
          })}
        />
      </View>
    </Card>
  );
}

function Standing({ team: { viewer, requestCount } }) {
  const { t } = useTranslation();
  return (
    <>
      {viewer.role ? <RoleBadge role={viewer.role} /> : null}
      {requestCount > 0 && (
        <Badge
          tone="warning"
          icon="account-clock"
          label={t('teams.requestCount', { count: requestCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: space.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
});
