import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { bracketOf } from '#rules/draws.js';
import { describeRound } from '#rules/fixtures.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE, colors, radii, sizes, space } from '../../../theme/tokens';
import { FixtureSides } from './FixtureSides';

const SMALL = { variant: 'caption', maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

/** A knockout as a tree that scrolls sideways. Each place is as tall as the two that feed it. */
export function Bracket({ fixtures, pressOf }) {
  const { t } = useTranslation();
  const rounds = bracketOf(fixtures);
  return (
    <ScrollView horizontal role="group" aria-label={t('terms.bracket')} tabIndex={0}>
      {rounds.map((places, index) => (
        <View key={index}>
          <Text
            {...SMALL}
            center
            color="secondary"
            level={3}
            numberOfLines={1}
            style={styles.title}
          >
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
        <FixtureSides fixture={fixture} numberOfLines={2} {...SMALL} />
      ) : (
        <Text {...SMALL} center color="muted">
          {t('terms.bye')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { width: sizes.bracket.width, alignSelf: 'flex-end' },
  place: { flexDirection: 'row', alignItems: 'center' },
  fork: {
    width: space.sm,
    height: '50%',
    borderWidth: sizes.hairline,
    borderLeftWidth: 0,
    borderColor: colors.muted,
  },
  stem: { width: space.sm, height: sizes.hairline, backgroundColor: colors.muted },
  tie: {
    width: sizes.bracket.width,
    minHeight: sizes.row,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.field,
    borderColor: colors.fieldLine,
  },
  bye: { backgroundColor: colors.clear, borderStyle: 'dashed' },
});
