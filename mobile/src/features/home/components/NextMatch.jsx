import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { radii, space } from '../../../theme/tokens';
import { MatchCard } from '../../matches/components/MatchCard';
import { NoMatches } from './NoMatches';

/** The top of Home: the match in play or else the next, and a leader's way to a new one. */
export function NextMatch({ home, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [next] = home.matches;
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Text variant="heading" level={2}>
          {t('home.nextMatches')}
        </Text>
        {home.ledTeamCount > 0 && (
          <Button
            write
            compact
            variant={next ? 'secondary' : 'primary'}
            icon="plus"
            title={t('home.newMatch')}
            style={styles.add}
            onPress={() => navigation.navigate('NewMatch')}
          />
        )}
      </View>
      {next ? (
        <MatchCard key={next.id} match={next} list={home.matches} now={now} />
      ) : (
        <NoMatches home={home} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  add: { borderRadius: radii.pill },
});
