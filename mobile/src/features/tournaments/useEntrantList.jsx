import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, cardRows } from '../../components/Card';
import { useConfirm } from '../../components/Confirm';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { listTops, space } from '../../theme/tokens';
import { Entrant } from './components/Entrant';
import { UsernameForm } from './components/UsernameForm';
import { useAddTeam, useRemoveTeam } from './queries';

/** The participating teams as a page's `list`, which the organiser can add to and take from. */
export function useEntrantList(id, tournament, isOrganiser) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useRemoveTeam(id);
  if (!tournament) return {};

  async function remove(team) {
    const agreed = await confirm({
      title: t('tournaments.removeQuestion', { team: team.name }),
      confirmTitle: t('tournaments.remove'),
      danger: true,
    });
    if (agreed) removal.mutate(team.id);
  }

  const lines = tournament.teams.map((team) => (
    <Line
      key={team.id}
      team={team}
      isOrganiser={isOrganiser}
      busy={removal.isPending}
      onRemove={isOrganiser && team.id !== tournament.winnerTeamId && remove}
    />
  ));
  const none = (
    <Row key="none" icon="shield-outline" tone="neutral" title={t('tournaments.noTeams')} />
  );
  return {
    rows: cardRows(lines.length > 0 ? lines : [none], { variant: 'rows' }),
    top: listTops.entrants,
    gaps: { above: space.md, between: 0, below: space.md },
    footer: isOrganiser && (
      <>
        <Failure error={removal.error} onRetry={removal.retry} />
        <AddTeam id={id} />
      </>
    ),
  };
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
