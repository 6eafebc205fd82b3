import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { SkillBadge } from '../../../components/SkillBadge';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { SPORT_ICONS } from '../../../utils/options';
import { usePlaces } from '../../places/queries';
import { TeamPictures } from './TeamPictures';

// In the form, a name that kept growing would push its own field under the keyboard.
const PREVIEW_LINES = 2;

/** Who a team is. It reads only what the team form holds, so the team need not be saved yet. */
export function TeamHeader({ team, pictures, pickers, aside }) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(team.cityId);
  return (
    <View style={styles.header}>
      <TeamPictures team={team} pictures={pictures} pickers={pickers} aside={aside} />
      <View style={styles.names}>
        <Text variant="headline" level={2} numberOfLines={pickers ? PREVIEW_LINES : undefined}>
          {team.name}
        </Text>
        <Text selectable color="secondary">
          {t('common.username', { username: team.username })}
        </Text>
      </View>
      <View style={styles.badges}>
        <Badge
          tone="accent"
          icon={SPORT_ICONS[team.sport]}
          label={t(`terms.sport.${team.sport}`)}
        />
        <SkillBadge skill={team.skill} />
        {city ? <Badge icon="map-marker" label={city} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
