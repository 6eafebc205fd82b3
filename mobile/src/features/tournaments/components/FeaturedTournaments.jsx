import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SPORT_ICONS } from '../../../utils/options';
import { useWording } from '../wording';

/** Home's soonest tournaments nearby. */
export function FeaturedTournaments({ tournaments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = {
    title: t('home.seeAll'),
    label: t('tournaments.seeAll'),
    onPress: () => navigation.navigate('Tournaments'),
  };
  return (
    <Section title={t('tournaments.featured')} action={seeAll}>
      <Card variant="rows">
        {tournaments.map((tournament) => (
          <Featured key={tournament.id} tournament={tournament} />
        ))}
      </Card>
    </Section>
  );
}

function Featured({ tournament }) {
  const navigation = useNavigation();
  const { line, sport, dates, venue } = useWording(tournament);
  return (
    <Row
      icon={SPORT_ICONS[tournament.sport]}
      title={tournament.name}
      subtitle={`${line(sport, dates)}\n${venue}`}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
    />
  );
}
