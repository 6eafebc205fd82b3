import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { space } from '../../../theme/tokens';
import { Entrant } from './Entrant';
import { UsernameForm } from './UsernameForm';
import { useAddTeam, useRemoveTeam } from '../queries';

/** The participating teams, which the organiser can add to and take from. */
export function Entrants({ tournament, isOrganiser }) {
  const { id, teams } = tournament;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useRemoveTeam(id);

  async function remove(team) {
    const agreed = await confirm({
      title: t('tournaments.removeQuestion', { team: team.name }),
      confirmTitle: t('tournaments.remove'),
      danger: true,
    });
    if (agreed) removal.mutate(team.id);
  }

  const renderTeam = (team) => (
    <Line
      key={team.id}
      team={team}
      isOrganiser={isOrganiser}
      busy={removal.isPending}
      onRemove={isOrganiser && team.id !== tournament.winnerTeamId && remove}
    />
  );
  return (
    <Section title={t('tournaments.teams')} count={teams.length}>
      <Card variant="rows">
        <CappedList items={teams} gap={0} renderItem={renderTeam} />
        {teams.length === 0 && (
          <Row icon="shield-outline" tone="neutral" title={t('tournaments.noTeams')} />
        )}
      </Card>
      <Failure error={removal.error} onRetry={removal.retry} />
      {isOrganiser && <AddTeam id={id} />}
    </Section>
  );
}

function Line({ team, isOrganiser, busy, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.line}>
      <View style={styles.grow}>
        <Entrant
          team={team}
          trailing={isOrganiser ? null : undefined}
          onPress={() => navigation.push('TeamDetail', { teamId: team.id })}
        />
      </View>
      {onRemove && (
        <IconButton
          write
          icon="close"
          label={t('tournaments.removeTeam', { team: team.name })}
          disabled={busy}
          onPress={() => onRemove(team)}
        />
      )}
    </View>
  );
}

function AddTeam({ id }) {
  const { t } = useTranslation();
  return (
    <Card>
      <UsernameForm
        label={t('tournaments.teamUsername')}
        title={t('tournaments.addTeam')}
        write={useAddTeam(id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
