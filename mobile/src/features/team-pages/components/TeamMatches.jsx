import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { asOf, isUpcoming } from '#rules/matches.js';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow } from '../../../utils/clock';
import { useKickOff } from '../../matches/useKickOff';
import { Fixtures } from './Fixtures';
import { WeeksAhead } from './WeeksAhead';

export function TeamMatches({ team }) {
  const { t } = useTranslation();
  const now = useKickOff(team.upcomingMatches, useNow());
  const listed = team.upcomingMatches.map((match) => asOf(match, now));
  const off = (team.cancelledMatches ?? []).filter(({ startAt }) => startAt > now);
  const ahead = [...listed.filter((match) => isUpcoming(match, now)), ...off];
  const started = listed.filter((match) => !isUpcoming(match, now));
  // Those that have kicked off go with the results, so that the next match stays on top.
  const played = [...started, ...team.recentMatches].sort((a, b) =>
    a.startAt < b.startAt ? 1 : -1,
  );
  if (ahead.length + played.length === 0) {
    const hint = team.viewer.role ? 'teams.noMatchesHint' : 'teams.noPublicMatchesHint';
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t(team.archivedAt ? 'teams.neverPlayed' : 'teams.noMatches')}
        hint={team.archivedAt ? null : t(hint)}
      />
    );
  }
  return (
    <>
      {ahead.length > 0 && (
        <Section title={t('teams.upcoming')}>
          {team.viewer.role ? (
            <WeeksAhead teamId={team.id} fixtures={ahead} now={now} />
          ) : (
            <Fixtures matches={ahead} teamId={team.id} />
          )}
        </Section>
      )}
      {played.length > 0 && <Results team={team} matches={played} />}
    </>
  );
}

function Results({ team, matches }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { won, drawn, lost } = team.record;
  const shown = team.recentMatches.filter(({ status }) => status === 'completed');
  const seeAll = team.completedCount > shown.length && {
    title: t('teams.allResults'),
    onPress: () => navigation.navigate('MatchHistory', { teamId: team.id }),
  };
  const hasScores = won + drawn + lost > 0;
  return (
    <Section title={t(hasScores ? 'teams.results' : 'teams.played')} action={seeAll}>
      {hasScores && (
        <Text variant="label" color="secondary">
          {t('teams.stats.record', team.record)}
        </Text>
      )}
      <Fixtures matches={matches} teamId={team.id} />
    </Section>
  );
}
