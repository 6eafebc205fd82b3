import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { formatWhen } from '../../../utils/time';
import { titleOf } from '../../matches/fixture';

/** Played matches that still need something from a leader. `look` is a row's icon and tone. */
export function Awaiting({ title, look, matches, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (matches.length === 0) return null;
  return (
    <Section title={title} count={matches.length}>
      <Card variant="rows">
        {matches.map((match) => (
          <Row
            key={match.id}
            {...look}
            title={titleOf(t, match)}
            subtitle={formatWhen(match.startAt, now)}
            onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
