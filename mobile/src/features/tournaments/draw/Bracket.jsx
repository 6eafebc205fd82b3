import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { bracketOf } from '#rules/draws.js';
import { describeRound } from '#rules/fixtures.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE, colors, radii, sizes, space } from '../../../theme/tokens';
import { FixtureSides } from './FixtureSides';

const SMALL = { variant: 'caption', maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
// The lines between one round and the next.
const JOIN = space.sm;

const widthOf = (roundCount) => roundCount * (sizes.bracket.minWidth + JOIN) - JOIN;

/** A knockout as a tree, which scrolls sideways if it must. Each place is as tall as the two that feed it. */
export function Bracket({ fixtures, pressOf }) {
  const { t } = useTranslation();
  const rounds = bracketOf(fixtures);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('terms.bracket')}
      tabIndex={0}
      contentContainerStyle={[styles.tree, { minWidth: widthOf(rounds.length) }]}
    >
      {rounds.map((places, index) => (
        <View key={index} style={[styles.round, index > 0 && styles.joined]}>
          <Text {...SMALL} center color="secondary" level={3} numberOfLines={1}>
            {describeRound(t, 'knockout', index + 1, rounds.length)}
          </Text>
          {places.map((fixture, slot) => (
            <View key={slot} style={[styles.place, { height: sizes.bracket.height * 2 ** index }]}>
              {index > 0 && <View style={styles.fork} />}
              {index > 0 && <View style={styles.stem} />}
              <Tie fixture={fixture} pressOf={pressOf} />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function Tie({ fixture, pressOf }) {
  const { t } = useTranslation();
  const onPress = fixture && pressOf(fixture);
  return (
    <Card style={[styles.tie, !fixture && styles.bye]} {...(onPress && { onPress })}>
      {fixture ? (
        <FixtureSides ruled fixture={fixture} numberOfLines={2} {...SMALL} />
      ) : (
        <Text {...SMALL} center color="muted">
          {t('terms.bye')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tree: { width: '100%' },
  round: { flexGrow: 1, flexBasis: 0 },
  joined: { flexBasis: JOIN },
  place: { flexDirection: 'row', alignItems: 'center' },
  fork: {
    width: JOIN / 2,
    height: '50%',
    borderWidth: sizes.hairline,
    borderLeftWidth: 0,
    borderColor: colors.muted,
  },
  stem: { width: JOIN / 2, height: sizes.hairline, backgroundColor: colors.muted },
  tie: {
    flex: 1,
    minHeight: sizes.row,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radii.field,
    borderColor: colors.fieldLine,
  },
  bye: { backgroundColor: colors.clear, borderStyle: 'dashed' },
});
