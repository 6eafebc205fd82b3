import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeCause } from '#rules/notices.js';
import { sideOf } from '#rules/sides.js';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { teamOf } from '../fixture';
import { verdictOf } from '../squad';
import { Meter } from './Meter';
import { NextStep } from './NextStep';

const LOOKS = {
  ready: { icon: 'check-decagram', ink: 'success' },
  enough: { icon: 'account-check', ink: 'success' },
  short: { icon: 'account-clock', ink: 'accent' },
};

/** Whether one of the user's teams can play, what cleared its ready, and a leader's next step. */
export function CanWePlay({ match, teamId, now }) {
  const { t } = useTranslation();
  const verdict = verdictOf(match, teamId);
  const cleared =
    sideOf(match, teamId).cleared &&
    match.history.find((event) => event.teamId === teamId && event.type === 'ready_cleared');
  const { icon, ink } = LOOKS[verdict];
  return (
    <Card>
      <View aria-live="polite" style={styles.verdict}>
        <Icon name={icon} size={sizes.icon.md} color={colors[ink]} />
        <Text variant="heading" level={2} style={styles.words}>
          {t(`matches.verdict.${verdict}`, { team: teamOf(match, teamId).name })}
        </Text>
      </View>
      <Meter match={match} teamId={teamId} />
      {cleared && (
        <Callout
          tone="warning"
          title={t('matches.cleared.title')}
          message={t('matches.pair', {
            first: describeCause(t, cleared.cause, cleared.displayName),
            second: formatWhen(cleared.createdAt, now),
          })}
        />
      )}
      {match.viewer.ledTeamIds.includes(teamId) && (
        <NextStep match={match} teamId={teamId} now={now} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
