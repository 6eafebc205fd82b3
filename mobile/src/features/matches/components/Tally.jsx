import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeCause } from '#rules/notices.js';
import { sideOf } from '#rules/sides.js';
import { placesTaken } from '#rules/squads.js';
import { Callout } from '../../../components/Callout';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { teamOf } from '../fixture';
import { feeText, fillsTo, nameOf, termsOf } from '../squad';
import { shortfallAction } from '../wanted/PostSheets';
import { Meter } from './Meter';

function placesText(t, maxPlayers, yesCount) {
  const taken = placesTaken(yesCount, maxPlayers);
  if (taken < maxPlayers) return t('squad.places.free', { free: maxPlayers - taken, maxPlayers });
  const waiting = yesCount - taken;
  return t(waiting ? 'squad.places.waiting' : 'squad.places.full', { maxPlayers, waiting });
}

/** The count of one of the user's teams, its places and share, and what cleared its ready. */
export function Tally({ match, teamId, now, onOpen }) {
  const { t } = useTranslation();
  const side = sideOf(match, teamId);
  const terms = termsOf(match, teamId);
  const details = [
    terms.maxPlayers && placesText(t, terms.maxPlayers, side.yesCount),
    feeText(t, terms, Boolean(fillsTo(match, teamId, true))),
  ].filter(Boolean);
  const cleared =
    side.cleared &&
    match.history.find((event) => event.teamId === teamId && event.type === 'ready_cleared');
  const leads = match.viewer.ledTeamIds.includes(teamId);
  return (
    <View style={styles.tally}>
      {match.viewer.teamIds.length > 1 && (
        <Text variant="overline" color="secondary">
          {teamOf(match, teamId).name}
        </Text>
      )}
      <View aria-live="polite">
        <Meter match={match} teamId={teamId} />
      </View>
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map((words) => (
            <Text key={words} variant="caption" color="secondary">
              {words}
            </Text>
          ))}
        </View>
      )}
      {cleared && (
        <Callout
          tone="warning"
          title={t('matches.cleared.title')}
          message={t('matches.pair', {
            first: describeCause(t, cleared.cause, nameOf(t, cleared)),
            second: formatWhen(cleared.createdAt, now),
          })}
          action={leads && shortfallAction(t, match, teamId, onOpen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: space.sm },
  details: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
});
