import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { space } from '../../../theme/tokens';
import { TeamRow } from '../../teams/components/TeamRow';
import { useWithdraw } from '../joinQueries';
import { AskedBadge } from './AskedBadge';

/** A team that the user has asked to join. */
export function PendingCard({ team, guard, onApprovedFirst }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdraw = useWithdraw(team.id, onApprovedFirst);
  return (
    <Card style={styles.card}>
      <TeamRow team={team} onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })} />
      <View style={styles.foot}>
        <View style={styles.badges}>
          <Badge tone="warning" icon="clock-outline" label={t('joining.pending')} />
          <AskedBadge at={team.requestedAt} />
        </View>
        <Button
          write
          compact
          variant="danger"
          title={t('joining.withdraw')}
          label={t('joining.withdrawFrom', { team: team.name })}
          busy={withdraw.isPending}
          onPress={() => withdraw.mutate()}
          {...guard}
        />
      </View>
      <Failure error={withdraw.error} onRetry={withdraw.retry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
