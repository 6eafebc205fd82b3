import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOwnMatch, sidesOf } from '#rules/sides.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Tappable } from '../../../components/Tappable';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { formatRelative, formatWhen } from '../../../utils/time';
import { placeOf } from '../../grounds/placeOf';
import { PHASES, phaseOf } from '../fixture';
import { Fact } from './Facts';
import { ReadyBadge } from './ReadyBadge';
import { Versus } from './Versus';

/** Who, when, where and how it ended, above its `children`. It is brief while a squad answers. */
export function MatchSummary({ match, now, children }) {
  const navigation = useNavigation();
  const phase = phaseOf(match, now);
  const openTeam = (team) => navigation.navigate('TeamDetail', { teamId: team.id });
  const messages = [match.note, ...(match.squads ?? []).map(({ message }) => message)];
  return (
    <Card style={styles.card}>
      {match.viewer && phase === 'scheduled' ? (
        <Sides match={match} onOpenTeam={openTeam} />
      ) : (
        <Scoreboard match={match} phase={phase} onOpenTeam={openTeam} />
      )}
      <TimeAndPlace match={match} now={now} isAhead={phase === 'scheduled'} />
      {match.format ? <Fact icon="whistle-outline" text={match.format} /> : null}
      {messages.filter(Boolean).map((text, index) => (
        <Fact key={index} as={LinkedText} icon="message-text-outline" text={text} />
      ))}
      {children}
    </Card>
  );
}

/** A line for each team on the app, with its ready. A typed opponent goes under the team's name. */
function Sides({ match, onOpenTeam }) {
  const { t } = useTranslation();
  const sides = sidesOf(match);
  const typed = sides.find(({ teamId }) => !teamId);
  const caption = typed ? t('matches.against', typed.team) : t('matches.ourselves');
  return (
    <View>
      {sides
        .filter(({ teamId }) => teamId)
        .map(({ team }, index) => (
          <View key={team.id} style={styles.line}>
            <Tappable style={[styles.line, styles.words]} onPress={() => onOpenTeam(team)}>
              <TeamLogo team={team} size="sm" />
              <View style={styles.words}>
                <Text variant="strong" numberOfLines={2}>
                  {index > 0 ? t('matches.against', team) : team.name}
                </Text>
                {isOwnMatch(match) && (
                  <Text variant="caption" color="secondary" numberOfLines={2}>
                    {caption}
                  </Text>
                )}
              </View>
            </Tappable>
            <View>
              <ReadyBadge match={match} teamId={team.id} />
            </View>
          </View>
        ))}
    </View>
  );
}

function Scoreboard({ match, phase, onOpenTeam }) {
  const { t } = useTranslation();
  const [home, away] = sidesOf(match);
  return (
    <View style={styles.scoreboard}>
      <Badge {...PHASES[phase]} label={t(`matches.phase.${phase}`)} style={styles.phase} />
      <Versus
        home={home}
        away={away}
        size="lg"
        score={
          home.score !== null && t('matches.scoreline', { first: home.score, second: away.score })
        }
        onOpenTeam={onOpenTeam}
      />
    </View>
  );
}

/** A listed ground opens its page. */
function TimeAndPlace({ match, now, isAhead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groundId, groundAddress, startAt } = match;
  const place = [placeOf(match), groundAddress].filter(Boolean).join(', ');
  const [Frame, Place] = groundId ? [Tappable, Text] : [View, LinkedText];
  const open = () => navigation.navigate('GroundDetail', { groundId });
  return (
    <Frame style={styles.line} {...(groundId && { onPress: open })}>
      <View style={styles.words}>
        <View style={styles.when}>
          <Text variant="heading">{formatWhen(startAt, now)}</Text>
          {isAhead && (
            <Text variant="caption" color="secondary">
              {formatRelative(startAt, now)}
            </Text>
          )}
        </View>
        <Place color={groundId ? 'accent' : place ? 'secondary' : 'muted'}>
          {place || t(isOwnMatch(match) ? 'matches.noPlace' : 'matches.noLocation')}
        </Place>
      </View>
      {groundId ? <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} /> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, paddingTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  scoreboard: {
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.line,
  },
  phase: { alignSelf: 'center' },
});
