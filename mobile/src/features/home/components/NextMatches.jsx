import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { MatchCard } from '../../matches/components/MatchCard';

export function NextMatches({ home: { matches, teamCount }, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [lack, icon, nextRoute] =
    teamCount === 0
      ? ['noTeam', 'account-group', 'Teams']
      : ['noMatches', 'calendar-blank-outline', 'ChallengeComposer'];
  return (
    <Section title={t('home.nextMatches')} count={matches.length}>
      {matches.map((match) => (
        <MatchCard key={match.id} match={match} now={now} />
      ))}
      {matches.length === 0 && (
        <Card variant="rows">
          <EmptyState
            icon={icon}
            title={t(`home.${lack}.title`)}
            hint={t(`home.${lack}.hint`)}
            action={{
              title: t(`home.${lack}.action`),
              variant: 'primary',
              onPress: () => navigation.navigate(nextRoute),
            }}
          />
        </Card>
      )}
    </Section>
  );
}
