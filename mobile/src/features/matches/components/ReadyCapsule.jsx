import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countYes, hasEnough, isReady } from '#rules/ready.js';
import { Capsule } from '../../../components/Capsule';
import { Failure } from '../../../components/Failure';
import { colors, radii } from '../../../theme/tokens';
import { countText, teamOf } from '../fixture';
import { useSetReady } from '../queries';

/**
 * A leader's Ready. It asks the server even when the count on screen is short, since a yes may
 * have come in since.
 */
export function ReadyCapsule({ match, teamId }) {
  const { t } = useTranslation();
  const write = useSetReady(match.id);
  const ready = isReady(match, teamId);
  const yesCount = countYes(match.availability, teamId);
  const outdated = write.error?.code === 'not_enough_players' && hasEnough(match.sport, yesCount);
  const look = ready
    ? {
        title: t('matches.ready.takeBack'),
        label: t('matches.ready.takeBackLabel'),
        variant: 'secondary',
      }
    : { title: t('matches.ready.mark'), icon: 'check-decagram' };
  return (
    <>
      {write.error && !outdated && (
        <View style={styles.backing}>
          <Failure error={write.error} onRetry={write.retry} />
        </View>
      )}
      <Capsule
        title={ready ? t('matches.ready.marked') : countText(t, match, yesCount)}
        caption={teamOf(match, teamId).name}
        action={{
          ...look,
          write: true,
          busy: write.isPending,
          onPress: () => write.mutate({ teamId, ready: !ready }),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The message floats over the page, and its own tint is see-through.
  backing: { borderRadius: radii.field, backgroundColor: colors.sheet },
});
