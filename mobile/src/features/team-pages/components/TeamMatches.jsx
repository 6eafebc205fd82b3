import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { FixtureRow } from '../../matches/components/FixtureRow';

export function TeamMatches({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { won, drawn, lost } = team.record;
  const seeAll = won + drawn + lost > team.recentMatches.length && {
    title: t('teams.allResults'),
    onPress: () => navigation.navigate('MatchHistory', { teamId: team.id }),
  };
  const groups = [
    { title: t('teams.upcoming'), matches: team.upcomingMatches },
    {
      title: t('teams.results'),
      matches: team.recentMatches,
      record: t('teams.stats.record', team.record),
      action: seeAll,
    },
  ].filter(({ matches }) => matches.length > 0);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t(team.archivedAt ? 'teams.neverPlayed' : 'teams.noMatches')}
        hint={team.archivedAt ? null : t('teams.noMatchesHint')}
      />
    );
  }
  return groups.map(({ title, matches, record, action }) => (
    <Section key={title} title={title} action={action}>
      {record ? (
        <Text variant="label" color="secondary">
          {record}
        </Text>
      ) : null}
      <Card variant="rows">
        {matches.map((match) => (
          <FixtureRow key={match.id} match={match} teamId={team.id} />
        ))}
      </Card>
    </Section>
  ));
}
