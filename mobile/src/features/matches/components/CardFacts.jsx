import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUpcoming } from '#rules/matches.js';
import { formatMoney } from '#rules/money.js';
import { placesTaken } from '#rules/squads.js';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { serverNow } from '../../../utils/clock';
import { fillsTo, myShareOf, termsOf } from '../squad';

/** "8 of 10 places taken", or null for a side with no cap. */
export function placesText(t, match, side) {
  const { maxPlayers } = termsOf(match, side.teamId);
  if (!maxPlayers) return null;
  const taken = placesTaken(side.yesCount, maxPlayers);
  const waiting = side.yesCount - taken;
  return t(waiting ? 'home.card.full' : 'home.card.places', { taken, maxPlayers, waiting });
}

function factsOf(t, { match, side, places, brief }) {
  const squad = termsOf(match, side.teamId);
  const { currency, message } = squad;
  const answer = match.myAnswer?.teamId === side.teamId ? match.myAnswer : null;
  const share = myShareOf(match, side.teamId);
  const isFilling = share && fillsTo(match, side.teamId, isUpcoming(match, serverNow()));
  const owes = isFilling ? 'home.card.shareSoFar' : 'home.card.share';
  return [
    answer?.waiting && { icon: 'timer-sand', color: 'warning', text: t('home.card.waiting') },
    answer?.setBy && {
      icon: 'account-edit-outline',
      text: t('home.card.setBy', { name: answer.setByName ?? t('terms.deletedUser') }),
    },
    places && { icon: 'seat-outline', text: places },
    share && {
      icon: 'cash',
      text: t(answer.paid ? 'home.card.sharePaid' : owes, {
        share: formatMoney(share, currency),
      }),
    },
    message && !brief && { icon: 'bullhorn-outline', color: 'text', text: message, lines: 3 },
  ].filter(Boolean);
}

/** The small print of a `MatchCard`. An answer changes it, so it goes below the answers. */
export function CardFacts(props) {
  const { t } = useTranslation();
  const facts = factsOf(t, props);
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      {facts.map(({ icon, color = 'secondary', text, lines }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={sizes.icon.sm} color={colors[color]} />
          <Text variant="label" color={color} numberOfLines={lines} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: sizes.hairline,
    borderColor: colors.line,
  },
  fact: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
