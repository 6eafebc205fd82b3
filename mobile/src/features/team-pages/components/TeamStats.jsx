import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { space, TIGHT_TEXT_SCALE, type } from '../../../theme/tokens';
import { fairPlayText } from '../../teams/fairPlayText';

const TIGHT = { center: true, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

/** A team's three figures, small enough to sit beside its logo. */
export function TeamStats({ team }) {
  const { t } = useTranslation();
  const { record, playedCount: played } = team;
  const rated = team.fairPlayScore !== null;
  return (
    <View>
      <View style={styles.figures}>
        <Figure
          label={t('teams.stats.members', { count: team.memberCount })}
          value={team.memberCount}
        />
        <Figure
          label={t('teams.stats.matches')}
          value={played}
          spoken={t('teams.stats.recordSpoken', { played, ...record })}
        />
        <Figure
          label={t('teams.stats.fairPlay')}
          value={fairPlayText(t, team)}
          spoken={rated ? t('ratings.scoreSpoken', { score: fairPlayText(t, team) }) : undefined}
          quiet={!rated}
        />
      </View>
      {/* Below the row, as a third of a narrow phone would break it. The figure speaks it. */}
      {rated && (
        <Text
          aria-hidden
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.scale}
        >
          {t('ratings.scale')}
        </Text>
      )}
    </View>
  );
}

function Figure({ label, value, quiet, spoken = value }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.valued', { label, value: spoken })}
      style={styles.figure}
    >
      <Text
        variant={quiet ? 'label' : 'heading'}
        color={quiet ? 'secondary' : 'text'}
        style={styles.value}
        {...TIGHT}
      >
        {value}
      </Text>
      <Text variant="caption" color="secondary" {...TIGHT}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flexGrow: 1 },
  scale: { textAlign: 'right' },
  value: { lineHeight: type.heading.lineHeight },
});
