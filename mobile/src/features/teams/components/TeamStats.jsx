import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space, type } from '../../../theme/tokens';
import { fairPlayText } from '../fairPlayText';

export function TeamStats({ team }) {
  const { t } = useTranslation();
  const { record } = team;
  const played = record.won + record.drawn + record.lost;
  const rated = team.fairPlayScore !== null;
  return (
    <View style={styles.tiles}>
      <Tile label={t('teams.stats.members')} value={team.memberCount} />
      <Tile
        label={t('teams.stats.matches')}
        value={played}
        detail={played > 0 && t('teams.stats.record', record)}
        spoken={t('teams.stats.recordSpoken', { played, ...record })}
      />
      <Tile
        label={t('teams.stats.fairPlay')}
        value={fairPlayText(t, team)}
        detail={rated && t('ratings.scale')}
        spoken={rated ? t('ratings.scoreSpoken', { score: fairPlayText(t, team) }) : undefined}
        quiet={!rated}
      />
    </View>
  );
}

function Tile({ label, value, detail, quiet, spoken = value }) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('common.valued', { label, value: spoken })}
      style={styles.tile}
    >
      <Text variant="caption" color="muted" center>
        {label}
      </Text>
      <Text
        variant={quiet ? 'strong' : 'title'}
        color={quiet ? 'secondary' : 'text'}
        center
        style={styles.figure}
      >
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary" center>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, gap: space.xxs, paddingHorizontal: space.xs, paddingVertical: space.md },
  figure: { lineHeight: type.title.lineHeight },
});
