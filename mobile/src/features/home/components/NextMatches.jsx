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

export function NextMatches({ home, now }) {
  const { t } = useTranslation();
  const { matches } = home;
  const { answeredAt } = useTaps();
  const [expanded, setExpanded] = useState(false);
  // One that was answered just now stays, so that nothing moves under the finger.
  const needsAttention = (match) =>
    !match.myAnswer || clearedTeamIds(match).length > 0 || answeredAt(match);
  const shown = matches.filter(
    (match, index) => expanded || index < ALWAYS_SHOWN || needsAttention(match),
  );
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
          <NoMatches {...home} />
        </Card>
      )}
    </Section>
  );
}

function NoMatches({ teamCount, ledTeamCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [lack, icon, nextRoute] =
    teamCount === 0
      ? ['noTeam', 'account-group', 'Teams']
      : ['noMatches', 'calendar-blank-outline', 'ChallengeComposer'];
  const title = t(`home.${lack}.title`);
  if (teamCount > 0 && ledTeamCount === 0) {
    return <EmptyState icon={icon} title={title} hint={t('home.noMatches.playerHint')} />;
  }
  const action = {
    title: t(`home.${lack}.action`),
    variant: 'primary',
    onPress: () => navigation.navigate(nextRoute),
  };
  return <EmptyState icon={icon} title={title} hint={t(`home.${lack}.hint`)} action={action} />;
}
