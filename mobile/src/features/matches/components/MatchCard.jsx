import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sideOf } from '#rules/matches.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { ANSWER_LOOKS, sidesOf, teamOf } from '../fixture';
import { Meter } from './Meter';
import { ReadyBadge } from './ReadyBadge';
import { Versus } from './Versus';

/** One of the user's upcoming matches, as Home lists it. */
export function MatchCard({ match, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = match.myAnswer?.state;
  const teamId = match.myAnswer?.teamId ?? match.viewer.teamIds[0];
  const [home, away] = sidesOf(match).map(({ team }) => ({
    team,
    badge: <ReadyBadge match={match} teamId={team.id} />,
  }));
  return (
    <Card highlighted={!state}>
      <Tappable
        style={styles.body}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <View>
          <View style={styles.top}>
            <Text variant="heading">{formatWhen(match.startAt, now)}</Text>
            {state ? (
              <Badge {...ANSWER_LOOKS[state]} label={t(`matches.answer.${state}`)} />
            ) : (
              <Badge tone="accent" icon="hand-wave" label={t('matches.answer.needed')} />
            )}
          </View>
          <Text color="secondary" numberOfLines={1}>
            {match.locationText ?? t('matches.noLocation')}
          </Text>
        </View>
        <Versus home={home} away={away} size="lg" />
        <Meter
          match={match}
          team={teamOf(match, teamId)}
          yesCount={match[`${sideOf(match, teamId)}YesCount`]}
        />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.lg },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    marginBottom: space.xxs,
  },
});
