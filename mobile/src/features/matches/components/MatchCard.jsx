import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clashes } from '#rules/ready.js';
import { sidesOf } from '#rules/sides.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { placeOf } from '../../grounds/placeOf';
import { useListedMatches } from '../queries';
import { useMyAnswer } from '../useMyAnswer';
import { useTaps } from '../useTaps';
import { AnswerBadge } from './AnswerBadge';
import { Meter } from './Meter';
import { MyAnswer } from './MyAnswer';
import { ReadyBadge } from './ReadyBadge';

/** One of the matches that Home lists, seen from the user's side and answered in one tap. */
export function MatchCard({ match: given, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listed = useListedMatches();
  const match = listed.find(({ id }) => id === given.id) ?? given;
  const mine = useMyAnswer(match);
  const [{ team, cleared }, opponent] = sidesOf(match, mine.teamId ?? match.viewer.teamIds[0]);
  const when = formatWhen(match.startAt, now);
  // Of two that clash, the one answered last warns, so no card above grows under the finger.
  const { answeredAt } = useTaps();
  const rank = (each) => [answeredAt(each), each.startAt, each.id].join();
  const yeses = listed.filter(
    (other) => other.myAnswer?.state === 'yes' && rank(other) < rank(match),
  );
  return (
    <Card highlighted={!mine.answer}>
      <Tappable
        style={styles.body}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <View style={styles.top}>
          <Text variant="heading">{when}</Text>
          <AnswerBadge mine={mine} />
        </View>
        <View style={styles.fixture}>
          <TeamLogo team={team} size="md" />
          <View style={styles.names}>
            <Text variant="strong" numberOfLines={1}>
              {team.name}
            </Text>
            {opponent && <Text numberOfLines={1}>{t('matches.against', opponent.team)}</Text>}
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {placeOf(match) ?? t('matches.noLocation')}
            </Text>
          </View>
          <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />
        </View>
        <Meter match={match} teamId={team.id} />
      </Tappable>
      <MyAnswer
        match={match}
        mine={mine}
        clashes={yeses.filter((other) => clashes(match, other))}
        label={t(opponent ? 'matches.answer.questionFor' : 'matches.answer.questionOn', {
          opponent: opponent?.team.name,
          when,
        })}
      />
      <View style={styles.states}>
        {cleared ? (
          <Badge tone="warning" icon="alert" label={t('matches.cleared.title')} />
        ) : (
          <ReadyBadge match={match} teamId={team.id} />
        )}
        {opponent?.teamId && (
          <Text variant="caption" color="secondary">
            {t(`matches.ready.${opponent.ready ? 'opponentYes' : 'opponentNo'}`)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const spread = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' };

const styles = StyleSheet.create({
  body: { gap: space.md },
  top: { ...spread, gap: space.xs },
  fixture: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  states: { ...spread, alignItems: 'center', gap: space.xs },
});
