import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MEMBERS } from '#rules/limits.js';
import { isName } from '#rules/names.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { sizes, space } from '../../../theme/tokens';

/** What goes above the cards of a `useRequestList`. */
export function RequestsSummary({ team, requests }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { cards, waiting, approvable, approveAll, all, leftOutCount } = requests;
  if (cards.length === 0) {
    return (
      <EmptyState
        icon="account-clock-outline"
        title={t('rosters.noRequests')}
        hint={t('rosters.alone', { username: team.username })}
      />
    );
  }
  const count = waiting.length;
  const heldCount = count - approvable.length;

  // A nickname, or a name in another script, looks like nobody. Only the leader can tell.
  async function askThenApproveAll() {
    const question = {
      title: t('rosters.replace.allQuestion', {
        count: approvable.length,
        name: approvable[0].displayName,
      }),
      message: t('rosters.replace.allConsequence', {
        count: heldCount,
        context: heldCount > 0 ? 'held' : undefined,
      }),
      confirmTitle: t('rosters.approve'),
    };
    if (!team.members.some(isName) || (await confirm(question))) approveAll();
  }

  return (
    <>
      <View style={styles.top}>
        <View aria-live="polite" style={styles.summary}>
          <Text variant="strong">
            {count > 0 ? t('rosters.waitingCount', { count }) : t('rosters.noRequests')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('rosters.placesTaken', { taken: team.memberCount, max: MAX_MEMBERS })}
          </Text>
        </View>
        {count > 1 && approvable.length > 0 && (
          <Button
            write
            compact
            variant="secondary"
            icon="check-all"
            title={t('rosters.approveAll')}
            busy={all.isPending}
            onPress={askThenApproveAll}
          />
        )}
      </View>
      {count > 0 && <Failure error={all.error} onRetry={approveAll} />}
      {leftOutCount > 0 && (
        <Callout tone="warning" message={t('rosters.filledUp', { count: leftOutCount })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
});
