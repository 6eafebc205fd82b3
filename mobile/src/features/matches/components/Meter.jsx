import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasEnough } from '#rules/ready.js';
import { sideOf } from '#rules/sides.js';
import { Text } from '../../../components/Text';
import { colors, radii, space } from '../../../theme/tokens';
import { countText } from '../fixture';

/** A team's yeses against the sport's minimum, with one bar for each player needed. */
export function Meter({ match, teamId }) {
  const { t } = useTranslation();
  const { minimum, sport } = match;
  const yesCount = sideOf(match, teamId).yesCount;
  const enough = hasEnough(sport, yesCount);
  const ink = enough ? 'success' : 'accent';
  return (
    <View style={styles.meter}>
      <View style={styles.words}>
        <Text variant="strong">{countText(t, match, yesCount)}</Text>
        <Text variant="label" color={ink}>
          {enough
            ? t('matches.meter.enough')
            : t('matches.meter.short', { missing: minimum - yesCount })}
        </Text>
      </View>
      <View aria-hidden style={styles.bars}>
        {Array.from({ length: minimum }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, index < yesCount && { backgroundColor: colors[ink] }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  bars: { flexDirection: 'row', gap: space.xs },
  bar: { flex: 1, height: space.sm, borderRadius: radii.pill, backgroundColor: colors.shimmer },
});
