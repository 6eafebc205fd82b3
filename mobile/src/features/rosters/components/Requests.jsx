import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MEMBERS } from '#rules/limits.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { useFirstFew } from '../../../components/useFirstFew';
import { sizes, space } from '../../../theme/tokens';
import { useRequestList } from '../useRequestList';
import { RequestCard } from './RequestCard';

/** The requests that wait for a team's leaders. */
export function Requests({ team }) {
  const { t } = useTranslation();
  const { cards, waiting, approveAll, all, leftOutCount } = useRequestList(team);
  const drawn = useFirstFew(cards);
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
        {count > 1 && (
          <Button
            write
            compact
            variant="secondary"
            icon="check-all"
            title={t('rosters.approveAll')}
            busy={all.isPending}
            onPress={approveAll}
          />
        )}
      </View>
      {count > 0 && <Failure error={all.error} onRetry={approveAll} />}
      {leftOutCount > 0 && (
        <Callout tone="warning" message={t('rosters.filledUp', { count: leftOutCount })} />
      )}
      {drawn.map((card) => (
        <RequestCard key={card.person.userId} {...card} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
});
