import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { rivalIn } from '../../matches/rivalIn';
import { useTeamMatches } from '../../matches/useTeamMatches';
import { TeamRow } from '../../teams/components/TeamRow';
import { useMatchHistory } from '../../teams/queries';
import { useNearbyTeams } from '../queries';

const MAX_RECENT = 5;

/** The teams that `team` has met or will meet, each once, latest first. */
function recentRivals(matches, team) {
  const rivals = [...matches]
    .sort((a, b) => b.startAt.localeCompare(a.startAt))
    .map((match) => rivalIn(match, team.id))
    .filter((rival) => rival?.sport === team.sport);
  return [...new Map(rivals.map((rival) => [rival.id, rival])).values()].slice(0, MAX_RECENT);
}

/** Whom `team` might challenge. Mount it to open it. */
export function OpponentPicker({ team, onChoose, onClose }) {
  const { t } = useTranslation();
  const history = useMatchHistory(team.id).data ?? [];
  const recent = recentRivals([...useTeamMatches(team.id).all, ...history], team);
  const nearby = useNearbyTeams(team);
  const isNew = ({ id }) => id !== team.id && !recent.some((rival) => rival.id === id);
  const sport = t(`terms.sport.${team.sport}`);

  const rows = (teams) => (
    <View>
      {teams.map((each) => (
        <TeamRow
          key={each.id}
          team={each}
          onPress={() => {
            onClose();
            onChoose(each);
          }}
        />
      ))}
    </View>
  );
  return (
    <Sheet visible title={t('challenges.picker.title')} onClose={onClose}>
      {recent.length > 0 && <Section title={t('challenges.picker.recent')}>{rows(recent)}</Section>}
      <Section title={t('challenges.picker.nearby')}>
        <QueryState query={nearby}>
          {(teams) =>
            teams.some(isNew) ? (
              rows(teams.filter(isNew))
            ) : (
              <Text color="secondary">{t('challenges.picker.nobody', { sport })}</Text>
            )
          }
        </QueryState>
      </Section>
    </Sheet>
  );
}
