import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api/me';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { ChatButton } from '../../chat/components/ChatButton';
import { Fact, Facts } from '../../matches/components/Facts';
import { Versus } from '../../matches/components/Versus';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { isMyTurn, opposingProposer, statusBadge, turnText } from '../turn';
import { ChallengeSteps } from './ChallengeSteps';

export function ChallengeCard({ challenge, now }) {
  const { t } = useTranslation();
  const opponent = opposingProposer(challenge, useMe().id);
  const turn = turnText(t, challenge, now);
  return (
    <Card variant="form" highlighted={isMyTurn(challenge, now)}>
      <View style={styles.top}>
        <View style={styles.status}>
          <Badge {...statusBadge(t, challenge, now)} />
          {turn ? (
            <Text variant="label" color="secondary" style={styles.turn}>
              {turn}
            </Text>
          ) : null}
        </View>
        {opponent && <MoreMenu kind="user" {...opponent} />}
      </View>
      <Versus home={{ team: challenge.fromTeam }} away={{ team: challenge.toTeam }} size="md" />
      <Terms challenge={challenge} now={now} />
      <ChallengeSteps challenge={challenge} now={now} />
      {challenge.ledTeamIds.length > 0 && (
        <ChatButton
          compact
          variant="quiet"
          teamIds={[challenge.fromTeamId, challenge.toTeamId]}
          title={t('chat.withOpponent')}
        />
      )}
    </Card>
  );
}

/** What is proposed or, once there is a match, when and where that is now played. */
function Terms({ challenge, now }) {
  const { t } = useTranslation();
  const { proposedAt, matchStartAt, matchGroundName, matchLocationText } = challenge;
  if (!matchStartAt) return <Facts at={proposedAt} now={now} terms={challenge} />;
  const terms = { ...challenge, groundName: matchGroundName, locationText: matchLocationText };
  return (
    <View style={styles.terms}>
      <Facts at={matchStartAt} now={now} terms={terms} />
      {matchStartAt !== proposedAt && (
        <Fact icon="update" color="secondary" text={t('challenges.movedFrom', { proposedAt })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  terms: { gap: space.sm },
  turn: { flexShrink: 1, minWidth: 0 },
});
