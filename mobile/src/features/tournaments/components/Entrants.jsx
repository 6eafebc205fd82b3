import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useFirstFew } from '../../../components/useFirstFew';
import { space } from '../../../theme/tokens';
import { useAddTeam, useRemoveTeam } from '../queries';
import { Entrant } from './Entrant';
import { UsernameForm } from './UsernameForm';

/** The participating teams, which the organiser can add to and take from. */
export function Entrants({ tournament, isOrganiser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id, teams, winnerTeamId } = tournament;
  const add = useAddTeam(id);
  const removal = useRemoveTeam(id);
  const drawn = useFirstFew(teams);

  async function remove(team) {
    const agreed = await confirm({
      title: t('tournaments.removeQuestion', { team: team.name }),
      confirmTitle: t('tournaments.remove'),
      danger: true,
    });
    if (agreed) removal.mutate(team.id);
  }

  return (
    <Section title={t('tournaments.teams')} count={teams.length}>
      <Card variant="rows">
        {drawn.map((team) => (
          <View key={team.id} style={styles.line}>
            <View style={styles.grow}>
              <Entrant
                team={team}
                trailing={isOrganiser ? null : undefined}
                onPress={() => navigation.push('TeamDetail', { teamId: team.id })}
              />
            </View>
            {isOrganiser && team.id !== winnerTeamId && (
              <IconButton
                write
                icon="close"
                label={t('tournaments.removeTeam', { team: team.name })}
                disabled={removal.isPending}
                onPress={() => remove(team)}
              />
            )}
          </View>
        ))}
        {teams.length === 0 && (
          <Row icon="shield-outline" tone="neutral" title={t('tournaments.noTeams')} />
        )}
      </Card>
      <Failure error={removal.error} onRetry={removal.retry} />
      {isOrganiser && (
        <Card>
          <UsernameForm
            label={t('tournaments.teamUsername')}
            title={t('tournaments.addTeam')}
            write={add}
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
