import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { HiddenBadge } from '../../../components/Hidden';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { SPORT_ICONS } from '../../../utils/options';
import { TeamBanner } from '../../teams/components/TeamBanner';
import { shownStatusOf, useWording } from '../wording';
import { StatusBadge } from './StatusBadge';

/** A drawn banner, the name, the sport and the status. Other props go to the name's `Text`. */
export function TournamentHeading({ tournament, ...look }) {
  const { id, name, sport } = tournament;
  return (
    <>
      <TeamBanner team={{ username: id, sport }} />
      <View style={styles.words}>
        <Text {...look}>{name}</Text>
        <View style={styles.badges}>
          {tournament.hiddenAt ? (
            <HiddenBadge />
          ) : (
            <StatusBadge status={shownStatusOf(tournament)} />
          )}
          <Badge icon={SPORT_ICONS[sport]} label={useWording(tournament).sport} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
