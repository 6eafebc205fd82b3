import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { MatchCard } from '../../matches/components/MatchCard';
import { clearedTeamIds } from '../../matches/taps';
import { useTaps } from '../../matches/useTaps';

const ALWAYS_SHOWN = 3;

export function NextMatches({ home: { matches, teamCount }, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { answeredAt } = useTaps();
  const [expanded, setExpanded] = useState(false);
  // One that was answered just now stays, so that nothing moves under the finger.
  const needsAttention = (match) =>
    !match.myAnswer || clearedTeamIds(match).length > 0 || answeredAt(match);
  const shown = matches.filter(
    (match, index) => expanded || index < ALWAYS_SHOWN || needsAttention(match),
  );
  const [lack, icon, nextRoute] =
    teamCount === 0
      ? ['noTeam', 'account-group', 'Teams']
      : ['noMatches', 'calendar-blank-outline', 'ChallengeComposer'];
  return (
    <Section title={t('home.nextMatches')} count={matches.length}>
      {shown.map((match) => (
        <MatchCard key={match.id} match={match} now={now} />
      ))}
      {shown.length < matches.length && (
        <Button
          compact
          variant="secondary"
          icon="chevron-down"
          title={t('home.laterMatches', { count: matches.length - shown.length })}
          onPress={() => setExpanded(true)}
        />
      )}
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
