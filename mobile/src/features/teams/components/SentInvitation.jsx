import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';

/** How one of `useInvited` stands. `withdraw` is its `useWithdrawInvitation`, and `guard` a tap guard. */
export function SentInvitation({ person: { displayName, invitation }, withdraw, guard }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.facts}>
        <Badge tone="warning" icon="clock-outline" label={t('invitations.invited')} />
        {invitation.replacesName ? (
          <Text variant="caption">
            {t('invitations.replacing', { name: invitation.replacesName })}
          </Text>
        ) : null}
        <Text variant="caption" color="secondary">
          {t('invitations.until', { at: invitation.expiresAt })}
        </Text>
      </View>
      <Button
        write
        compact
        variant="danger"
        title={t('invitations.withdraw')}
        label={t('invitations.withdrawFrom', { name: displayName })}
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate()}
        {...guard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  facts: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
