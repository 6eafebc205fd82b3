import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeDecider, describeRound, isDecided, roundsOf } from '#rules/fixtures.js';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatWhen } from '../../../utils/time';
import { FixtureSides } from './FixtureSides';

const MOST_ON_A_PAGE = 31;

/** Fixtures under their rounds. A long league shows one round at a time, from the one in play. */
export function Rounds({ format, fixtures, pressOf }) {
  const { t } = useTranslation();
  const now = useNow();
  const rounds = roundsOf(fixtures);
  const [chosen, choose] = useState(() => fixtures.find((each) => !isDecided(each))?.round);
  const current = Math.min(chosen ?? rounds.length, rounds.length);
  const isPaged = fixtures.length > MOST_ON_A_PAGE;
  const turnTo = (round, icon, label) =>
    isPaged && (
      <IconButton
        icon={icon}
        label={label}
        disabled={!rounds[round - 1]}
        onPress={() => choose(round)}
      />
    );

  return (isPaged ? [rounds[current - 1]] : rounds).map((round, index) => (
    <View key={index} style={styles.round}>
      <View style={styles.line}>
        <Text variant="overline" color="secondary" level={3} style={styles.words}>
          {describeRound(t, format, round[0].round, rounds.length)}
        </Text>
        {turnTo(current - 1, 'chevron-left', t('draws.earlierRound'))}
        {turnTo(current + 1, 'chevron-right', t('draws.laterRound'))}
      </View>
      {round.map((fixture) => (
        <FixtureCard key={fixture.slot} fixture={fixture} now={now} onPress={pressOf?.(fixture)} />
      ))}
    </View>
  ));
}

function FixtureCard({ fixture, now, onPress }) {
  const { t } = useTranslation();
  const decider = describeDecider(t, fixture);
  return (
    <Card style={[styles.line, styles.card]} {...(onPress && { onPress })}>
      <View style={styles.words}>
        <Text variant="caption" color="secondary">
          {formatWhen(fixture.startAt, now)}
        </Text>
        <FixtureSides fixture={fixture} variant="strong" />
        {decider && (
          <Text variant="caption" color="secondary">
            {decider}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  round: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  card: { padding: space.md },
  words: { flex: 1, gap: space.xs },
});
