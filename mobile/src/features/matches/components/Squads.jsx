import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lineUpOf } from '#rules/line-up.js';
import { isOver, isUpcoming } from '#rules/matches.js';
import { isOwnMatch, teamIdsOf } from '#rules/sides.js';
import { useMe } from '../../../api/me';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Tabs } from '../../../components/Tabs';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { sizes, space } from '../../../theme/tokens';
import { teamOf } from '../fixture';
import { termsOf } from '../squad';
import { useHeldGroups } from '../useHeldGroups';
import { AnswerRow, PaymentRow } from './LeaderRows';
import { SquadRow } from './SquadRow';

const INKS = { placed: 'success', waiting: 'warning' };

/** One squad at a time, in answer order. */
export function Squads({ match, teamId, now, onChangeTeam }) {
  return (
    <View style={styles.squads}>
      {!isOwnMatch(match) && (
        <Tabs
          even
          options={teamIdsOf(match).map((id) => ({ value: id, label: teamOf(match, id).name }))}
          value={teamId}
          onChange={onChangeTeam}
        />
      )}
      <Squad key={`${teamId} ${match.startAt}`} match={match} teamId={teamId} now={now} />
    </View>
  );
}

/** A leader's rows take answers until kick-off and payments after it, or sooner if they ask. */
function Squad({ match, teamId, now }) {
  const { t } = useTranslation();
  const me = useMe();
  const lineUp = lineUpOf(match, teamId);
  const { groups, hold, release } = useHeldGroups(lineUp);
  const [wantsPayments, setWantsPayments] = useState(false);
  const isOpen = isUpcoming(match, now);
  const isPast = match.status !== 'scheduled' || isOver(match, now);
  const leads = match.viewer.ledTeamIds.includes(teamId);
  const collects = leads && match.status !== 'cancelled' && Boolean(termsOf(match, teamId).share);
  const isCollecting = collects && (wantsPayments || !isOpen);
  const inGroup = (group) => lineUp.filter((member) => member.group === group);

  function rowFor(member) {
    const props = { match, member, now, onTap: hold };
    let Row = SquadRow;
    // Someone who paid and then lost their place can still be unticked.
    if (isCollecting && (member.group === 'placed' || member.paid)) Row = PaymentRow;
    if (leads && isOpen && !isCollecting && member.userId !== me.id) Row = AnswerRow;
    return <Row key={member.userId} {...props} />;
  }

  function titleFor(group) {
    const number = inGroup(group).length;
    if (group !== 'placed' || !isCollecting) {
      return t(`squad.groups.${group}`, { number, context: isPast ? 'past' : undefined });
    }
    return t('squad.paid.tally', { number, paid: inGroup(group).filter((m) => m.paid).length });
  }

  function actionFor(group, members) {
    const isStale = members.some((each, i) => each.group !== group || each.position !== i + 1);
    if (isStale) return { title: t('squad.sort'), label: t('squad.sortLabel'), onPress: release };
    if (group !== 'placed' || !collects || !isOpen) return null;
    const title = t(isCollecting ? 'squad.paid.done' : 'squad.paid.start');
    return { title, onPress: () => setWantsPayments(!isCollecting) };
  }

  if (lineUp.length === 0) {
    return (
      <Text color="secondary" center>
        {t('squad.empty')}
      </Text>
    );
  }
  return groups.map(({ group, members }) => (
    <Card key={group} style={styles.group}>
      <GroupTitle title={titleFor(group)} ink={INKS[group]} action={actionFor(group, members)} />
      <CappedList items={members} gap={0} renderItem={rowFor} />
    </Card>
  ));
}

function GroupTitle({ title, ink = 'secondary', action }) {
  return (
    <View style={styles.top}>
      <Text variant="strong" level={2} color={ink} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Tappable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="accent">
            {action.title}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  squads: { gap: space.sm },
  group: { gap: 0, paddingVertical: space.xs, paddingLeft: space.md, paddingRight: space.xxs },
  // As high with an action as without one, so that no row moves when Sort appears.
  top: { minHeight: sizes.target - space.md, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { justifyContent: 'center', marginTop: -space.md, padding: space.md, paddingBottom: 0 },
});
