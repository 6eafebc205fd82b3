import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { memberTeamIdsOf } from '#rules/stand-ins.js';
import { Button } from '../../../components/Button';
import { space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { useTeamMatches } from '../useTeamMatches';

/**
 * Where a finished match leads: to its series' next week, and for a leader of `ledId` to a new match.
 * `isMain` is false while the page has something more pressing.
 */
export function PlayAgain(props) {
  const { seriesId, homeTeamId, viewer } = props.match;
  const isOurSeries = seriesId && memberTeamIdsOf(viewer).includes(homeTeamId);
  return isOurSeries ? <InSeries {...props} /> : <Ways {...props} />;
}

function InSeries(props) {
  const { match, now } = props;
  const { upcoming, isLoading } = useTeamMatches(match.homeTeamId);
  const next = upcoming.find((each) => each.seriesId === match.seriesId && each.startAt > now);
  return <Ways {...props} next={next} isMain={props.isMain && !isLoading} />;
}

function Ways({ match, ledId, next, now, isMain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!ledId && !next) return null;
  return (
    <View style={styles.ways}>
      {next && (
        <Button
          variant={isMain ? 'primary' : 'secondary'}
          title={t('squad.next.title')}
          label={t('squad.next.label', { when: formatWhen(next.startAt, now) })}
          style={styles.way}
          onPress={() => navigation.push('MatchDetail', { matchId: next.id })}
        />
      )}
      {ledId && (
        <Button
          variant={isMain && !next ? 'primary' : 'secondary'}
          icon="replay"
          title={t('matches.playAgain')}
          style={styles.way}
          onPress={() => navigation.navigate('NewMatch', { teamId: ledId, againId: match.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
});
