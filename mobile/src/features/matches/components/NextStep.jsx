import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { squadOf } from '#rules/line-up.js';
import { hasEnough } from '#rules/ready.js';
import { needsReminder, whyNotRemind } from '#rules/reminders.js';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { formatTime, formatWhen } from '../../../utils/time';
import { InviteSheet } from '../../teams/components/InviteSheet';
import { teamOf } from '../fixture';
import { useRemind } from '../queries';

/**
 * Remind the undecided who are on the app and, if all the undecided would not be enough, invite more
 * players. `children` are other ways to get them.
 */
export function NextStep({ match, teamId, now, children }) {
  const { t } = useTranslation();
  const me = useMe();
  const remind = useRemind(match.id);
  const [inviting, setInviting] = useState(false);
  const squad = squadOf(match, teamId);
  const undecidedCount = squad.filter(
    ({ userId, state, hasAccount }) => hasAccount && userId !== me.id && needsReminder(state),
  ).length;
  const remindedAt = match.history.find(
    (event) => event.type === 'reminded' && event.teamId === teamId,
  )?.createdAt;
  const objection = whyNotRemind({ match, remindedAt, undecidedCount, now });
  const retryAt = objection?.params?.retryAt;
  const possible = squad.filter(({ state }) => state !== 'no').length;
  const needsPlayers = !hasEnough(match.sport, possible);
  if (undecidedCount === 0 && !needsPlayers) return null;

  return (
    <>
      {needsPlayers && (
        <Text color="secondary">
          {t(`matches.next.${hasEnough(match.sport, squad.length) ? 'tooManyOut' : 'tooFew'}`, {
            number: squad.length,
          })}
        </Text>
      )}
      <View style={styles.buttons}>
        {undecidedCount > 0 && (
          <Button
            write
            compact
            variant="secondary"
            icon={retryAt ? 'bell-check-outline' : 'bell-ring-outline'}
            title={
              retryAt ? t('matches.next.reminded') : t('matches.next.remind', { undecidedCount })
            }
            busy={remind.isPending}
            disabled={Boolean(objection)}
            style={styles.button}
            onPress={() => remind.mutate({ teamId })}
          />
        )}
        {needsPlayers && (
          <Button
            compact
            variant="secondary"
            icon="account-plus"
            title={t('matches.next.invite')}
            style={styles.button}
            onPress={() => setInviting(true)}
          />
        )}
      </View>
      {needsPlayers && children}
      {retryAt && undecidedCount > 0 && (
        <Text aria-live="polite" variant="caption" color="secondary" center>
          {t(retryAt < match.startAt ? 'matches.next.again' : 'matches.next.last', {
            when: formatWhen(remindedAt, now),
            time: formatTime(retryAt),
          })}
        </Text>
      )}
      {!objection && remind.error?.code !== 'remind_too_soon' && (
        <Failure error={remind.error} onRetry={remind.retry} />
      )}
      {inviting && <InviteSheet team={teamOf(match, teamId)} onClose={() => setInviting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
