import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { shownStatusOf, useWording } from '../wording';
import { TournamentHeading } from './TournamentHeading';

export function TournamentCard({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, teamCount, winner } = tournament;
  const { line, dates, venue } = useWording(tournament);
  return (
    <Card onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}>
      <TournamentHeading tournament={tournament} variant="heading" />
      <View>
        <Text variant="label">
          {line(dates, teamCount && t('tournaments.teamCount', { count: teamCount }))}
        </Text>
        <Text color="secondary" numberOfLines={2}>
          {venue}
        </Text>
      </View>
      {winner && (
        <Badge tone="accent" icon="trophy" label={t('tournaments.wonBy', { team: winner.name })} />
      )}
      {shownStatusOf(tournament) === 'completed' && !winner && (
        <Badge icon="trophy-outline" label={t('tournaments.winnerAwaited')} />
      )}
    </Card>
  );
}
