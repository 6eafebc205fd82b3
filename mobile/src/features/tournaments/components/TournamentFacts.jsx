import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ReadMore } from '../../../components/ReadMore';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useWording } from '../wording';

const LINES = 6;

export function TournamentFacts({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dates, venue } = useWording(tournament);
  const { groundId } = tournament;
  const openGround = () => navigation.navigate('GroundDetail', { groundId });
  return (
    <Card variant="rows">
      <Row icon="calendar-range" title={dates} subtitle={t('tournaments.dates')} />
      <Row
        icon="map-marker-outline"
        title={venue}
        subtitle={t('tournaments.venue')}
        onPress={groundId ? openGround : undefined}
      />
    </Card>
  );
}

/** The organiser's `entryInfo` or `description`, if they wrote one. */
export function TournamentText({ tournament, name }) {
  const { t } = useTranslation();
  if (!tournament[name]) return null;
  return (
    <Section title={t(`tournaments.${name}`)}>
      <ReadMore lines={LINES}>{tournament[name]}</ReadMore>
    </Section>
  );
}
