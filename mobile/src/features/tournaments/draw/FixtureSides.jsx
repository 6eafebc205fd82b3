import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isScored } from '#rules/fixtures.js';
import { SIDES } from '#rules/sides.js';
import { Icon } from '../../../components/Icon';
import { Spoken } from '../../../components/Spoken';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { nameOfSide } from './wording';

/** A line for each side, with its score. A winner that the score does not show is ticked. `look` goes to each `Text`. */
export function FixtureSides({ fixture, ruled, ...look }) {
  const { t } = useTranslation();
  return SIDES.map((name) => {
    const side = fixture[name];
    const hasWon = Boolean(side) && side.entryId === fixture.winnerEntryId;
    const color = hasWon ? 'accent' : side ? 'text' : 'muted';
    return (
      <View key={name} style={[styles.line, ruled && name === 'away' && styles.ruled]}>
        <Text color={color} style={styles.name} {...look}>
          {nameOfSide(t, side)}
        </Text>
        {hasWon && fixture.homeScore === fixture.awayScore && (
          <Spoken label={t('tournaments.winner')}>
            <Icon name="check" size={sizes.icon.xs} color={colors.accent} />
          </Spoken>
        )}
        {isScored(fixture) && (
          <Text color={color} {...look}>
            {fixture[`${name}Score`]}
          </Text>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ruled: { paddingTop: space.xs, borderTopWidth: sizes.hairline, borderColor: colors.fieldLine },
  name: { flex: 1 },
});
