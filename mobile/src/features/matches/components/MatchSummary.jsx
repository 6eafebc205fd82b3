import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sidesOf } from '#rules/sides.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { formatRelative } from '../../../utils/time';
import { PHASES, phaseOf } from '../fixture';
import { Facts } from './Facts';
import { ReadyBadge } from './ReadyBadge';
import { Versus } from './Versus';

/** Who, when, where and how it ended: the part of a match that outsiders see too. */
export function MatchSummary({ match, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = phaseOf(match, now);
  const showsReady = Boolean(match.viewer) && phase === 'scheduled';
  const [home, away] = sidesOf(match).map((side) => ({
    ...side,
    badge: showsReady && side.teamId && <ReadyBadge match={match} teamId={side.teamId} />,
  }));
  const scoredBy = match.correctedAt ? 'matches.score.correctedBy' : 'matches.score.enteredBy';
  return (
    <Card>
      <View style={styles.status}>
        <Badge {...PHASES[phase]} label={t(`matches.phase.${phase}`)} />
        {phase === 'scheduled' && (
          <Text variant="label" color="secondary">
            {formatRelative(match.startAt, now)}
          </Text>
        )}
      </View>
      <Versus
        home={home}
        away={away}
        size="lg"
        score={
          home.score !== null && t('matches.scoreline', { first: home.score, second: away.score })
        }
        onOpenTeam={(team) => navigation.navigate('TeamDetail', { teamId: team.id })}
      />
      {match.scoredByName ? (
        <Text variant="caption" color="muted" center>
          {t(scoredBy, { name: match.scoredByName })}
        </Text>
      ) : null}
      <View style={styles.rule} />
      <Facts at={match.startAt} now={now} terms={match} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  rule: { height: sizes.hairline, backgroundColor: colors.line },
});
