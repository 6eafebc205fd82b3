import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { space } from '../../../theme/tokens';
import { useAddSide } from '../queries';
import { useEnding } from '../useEnding';
import { Entrant } from './Entrant';
import { SideForm } from './SideForm';

/** The participating sides, which the organiser can add to and take from. */
export function Entrants({ tournament, isOrganiser }) {
  const { id, teams, winner } = tournament;
  const { t } = useTranslation();
  const ending = useEnding(tournament, 'organiser');
  const adding = useAddSide(id);

  const renderTeam = (team) => (
    <View key={team.entryId} style={styles.line}>
      <View style={styles.grow}>
        <Entrant team={team} trailing={isOrganiser ? null : undefined} />
      </View>
      {isOrganiser && team.entryId !== winner?.entryId && (
        <IconButton
          write
          icon="close"
          label={t('tournaments.removeTeam', { team: team.name })}
          disabled={ending.write.isPending}
          onPress={() => ending.ask(team)}
        />
      )}
    </View>
  );
  return (
    <Section title={t('tournaments.teams')} count={teams.length}>
      <Card variant="rows">
        <CappedList items={teams} gap={0} renderItem={renderTeam} />
        {teams.length === 0 && (
          <Row icon="shield-outline" tone="neutral" title={t('tournaments.noTeams')} />
        )}
      </Card>
      <Failure error={ending.write.error} onRetry={ending.write.retry} />
      {isOrganiser && (
        <Card>
          <SideForm title={t('tournaments.addTeam')} write={adding} />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
