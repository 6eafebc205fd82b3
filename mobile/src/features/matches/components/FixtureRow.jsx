import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { outcomeFor } from '#rules/matches.js';
import { sidesOf } from '#rules/sides.js';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, tones } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatWhen } from '../../../utils/time';
import { PHASES, phaseOf, titleOf } from '../fixture';

const OUTCOME_TONES = { won: 'success', drawn: 'neutral', lost: 'error' };

/** For a "rows" `Card`. With a `teamId`, the fixture is as that team sees it, its score first. */
export function FixtureRow({ match, teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [own, opponent] = sidesOf(match, teamId);
  const phase = phaseOf(match, now);
  const isPlayed = phase === 'completed' && own.score !== null;
  const outcome = isPlayed && teamId && outcomeFor(match, teamId);
  const alone = match.viewer?.standInFor ? match.homeTeam.name : t('matches.ourselves');
  const rival = opponent ? t('matches.against', opponent.team) : alone;
  const { ink, tint } = tones[outcome ? OUTCOME_TONES[outcome] : PHASES[phase].tone];
  return (
    <Row
      leading={
        <View aria-hidden style={[styles.disc, { backgroundColor: tint }]}>
          {outcome ? (
            <Text variant="strong" color={ink}>
              {t(`matches.outcomeLetter.${outcome}`)}
            </Text>
          ) : (
            <Icon name={PHASES[phase].icon} size={sizes.icon.sm} color={colors[ink]} />
          )}
        </View>
      }
      title={teamId ? rival : titleOf(t, match)}
      subtitle={t('matches.pair', {
        first: t(outcome ? `matches.outcome.${outcome}` : `matches.phase.${phase}`),
        second: formatWhen(match.startAt, now),
      })}
      trailing={
        isPlayed ? (
          <Text variant="heading">
            {t('matches.scoreline', { first: own.score, second: opponent.score })}
          </Text>
        ) : undefined
      }
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
