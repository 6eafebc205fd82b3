import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isUpcoming } from '#rules/matches.js';
import { isWeekly, isAsked } from '#rules/series.js';
import { isOwnMatch, sidesOf } from '#rules/sides.js';
import { DAY, msBetween } from '#rules/time.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { placeOf } from '../../grounds/placeOf';
import { ANSWER_LOOKS, countText, PHASES } from '../fixture';
import { useClashes } from '../useClashes';
import { useMyAnswer } from '../useMyAnswer';
import { AnswerBadge } from './AnswerBadge';
import { CardFacts, placesText } from './CardFacts';
import { Meter } from './Meter';
import { MyAnswer } from './MyAnswer';
import { NotSent } from './NotSent';
import { ReadyBadge } from './ReadyBadge';

/**
 * An optimistic match, seen from the user's side and answered in one tap until kick-off. `list` is
 * the matches shown with it. `brief` is for the page of the team `teamId`, which needs no naming.
 */
export function MatchCard({ match, list, now, brief, teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useMyAnswer(match);
  const clashes = useClashes(
    match,
    list.filter((each) => isUpcoming(each, now)),
  );
  const [own, opponent] = sidesOf(match, teamId ?? mine.teamId ?? match.viewer.teamIds[0]);
  const when = formatWhen(match.startAt, now);
  const isOpen = isUpcoming(match, now);
  const isDue = isOpen && isAsked(match, now);
  const hasMeter = isOpen && !brief;
  const places = placesText(t, match, own);
  const isNarrow = useWindowDimensions().width < sizes.narrowPhone;
  return (
    <Card highlighted={isDue && !mine.answer}>
      <Tappable
        style={brief ? styles.briefBody : styles.body}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <View style={styles.top}>
          <Text variant={brief || isNarrow ? 'strong' : 'heading'} style={styles.when}>
            {when}
          </Text>
          <View style={styles.status}>
            {!isOpen && <Badge {...PHASES.playing} label={t('matches.phase.playing')} />}
            {isDue || (isOpen && mine.sent.status) ? <AnswerBadge mine={mine} /> : null}
          </View>
        </View>
        <View style={styles.fixture}>
          {!brief && <TeamLogo team={own.team} size="md" />}
          <View style={styles.names}>
            {!brief && (
              <Text variant="strong" numberOfLines={1}>
                {own.team.name}
              </Text>
            )}
            {opponent && <Text numberOfLines={1}>{t('matches.against', opponent.team)}</Text>}
            <Place match={match} isNear={msBetween(now, match.startAt) < DAY} />
          </View>
          <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />
        </View>
        {hasMeter && <Meter match={match} teamId={own.teamId} />}
      </Tappable>
      {isOpen ? (
        <MyAnswer
          match={match}
          mine={mine}
          clashes={clashes}
          label={t(opponent ? 'matches.answer.questionFor' : 'matches.answer.questionOn', {
            opponent: opponent?.team.name,
            when,
          })}
        />
      ) : (
        <FrozenAnswer mine={mine} />
      )}
      <View style={styles.states}>
        {isOpen && own.cleared ? (
          <Badge tone="warning" icon="alert" label={t('matches.cleared.title')} />
        ) : (
          (own.ready || hasMeter) && <ReadyBadge match={match} teamId={own.teamId} />
        )}
        {!hasMeter && (
          <Badge icon="account-group" label={places ?? countText(t, match, own.yesCount)} />
        )}
        {isOpen && match.bookingLost && (
          <Badge tone="warning" icon="alert" label={t('home.card.bookingLost')} />
        )}
        {match.viewer.standInFor ? (
          <Badge tone="info" icon="account-switch-outline" label={t('standIns.badge')} />
        ) : (
          isWeekly(match) && <Badge icon="repeat" label={t('home.card.weekly')} />
        )}
        {isOpen && opponent?.teamId && (
          <Text variant="caption" color="secondary" style={styles.aside}>
            {t(`matches.ready.${opponent.ready ? 'opponentYes' : 'opponentNo'}`)}
          </Text>
        )}
      </View>
      <CardFacts match={match} side={own} places={hasMeter && places} brief={brief} />
    </Card>
  );
}

/** One line, until the day that players have to find it: then all of it, with the ground's address. */
function Place({ match, isNear }) {
  const { t } = useTranslation();
  const place = placeOf(match);
  return (
    <>
      <Text variant="label" color="secondary" numberOfLines={isNear ? undefined : 1}>
        {place ?? t(isOwnMatch(match) ? 'matches.noPlace' : 'matches.noLocation')}
      </Text>
      {isNear && match.groundAddress ? (
        <Text variant="caption" color="secondary">
          {match.groundAddress}
        </Text>
      ) : null}
    </>
  );
}

function FrozenAnswer({ mine: { answer, sent } }) {
  const { t } = useTranslation();
  const state = answer?.state ?? 'none';
  const { icon, tone } = ANSWER_LOOKS[state];
  return (
    <>
      <Badge
        {...{ icon, tone }}
        label={t('home.card.frozen', { answer: t(`terms.answer.${state}`) })}
      />
      {/* A tap that kick-off overtook must not pass for saved. */}
      {sent.error && <NotSent what={t(`terms.answer.${sent.tap.state}`)} error={sent.error} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  briefBody: { gap: space.xxs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  when: { flex: 1 },
  // Room for the widest badge, so that one can come and go without moving the answers.
  status: { ...sizes.answerBadge, flexDirection: 'row', justifyContent: 'flex-end' },
  fixture: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  states: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  aside: { marginLeft: 'auto' },
});
