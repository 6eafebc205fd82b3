import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLeader } from '#rules/roster.js';
import { teamIdsOf } from '#rules/sides.js';
import { useMe } from '../../../api/me';
import { Avatar } from '../../../components/Avatar';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Tabs } from '../../../components/Tabs';
import { Text } from '../../../components/Text';
import { colors, sizes, space, tones } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { ANSWER_LOOKS, teamOf } from '../fixture';
import { groupsOf, squadOf } from '../squad';

/** One squad at a time, with a card for each answer. */
export function Squads({ match, teamId, now, onChangeTeam }) {
  const { t } = useTranslation();
  return (
    <Section title={t('matches.squads.title')}>
      <Tabs
        even
        options={teamIdsOf(match).map((id) => ({ value: id, label: teamOf(match, id).name }))}
        value={teamId}
        onChange={onChangeTeam}
      />
      {squadOf(match, teamId).length === 0 && (
        <Text color="secondary" center>
          {t('matches.squads.empty')}
        </Text>
      )}
      {groupsOf(match, teamId).map(({ state, members }) => (
        <Card key={`${teamId} ${state}`}>
          <GroupTitle state={state} number={members.length} />
          <CappedList
            items={members}
            gap={space.md}
            renderItem={(member) => <SquadMember key={member.userId} member={member} now={now} />}
          />
        </Card>
      ))}
    </Section>
  );
}

function GroupTitle({ state, number }) {
  const { t } = useTranslation();
  const { icon, tone } = ANSWER_LOOKS[state];
  const { ink } = tones[tone];
  return (
    <View style={styles.title}>
      <Icon name={icon} size={sizes.icon.sm} color={colors[ink]} />
      <Text variant="strong" level={3} color={ink}>
        {t('matches.squads.group', { state: t(`terms.answer.${state}`), number })}
      </Text>
    </View>
  );
}

function SquadMember({ member: { userId, displayName, avatarUrl, role, note, updatedAt }, now }) {
  const { t } = useTranslation();
  const me = useMe();
  const name = displayName ?? t('terms.deletedUser');
  const first = isLeader(role) && t(`terms.teamRole.${role}`);
  const second = updatedAt && formatWhen(updatedAt, now);
  const caption = first && second ? t('matches.pair', { first, second }) : first || second;
  return (
    <View accessible style={styles.member}>
      <Avatar name={displayName} url={avatarUrl} size="sm" />
      <View style={styles.words}>
        <Text variant="strong">{userId === me.id ? t('matches.squads.you', { name }) : name}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
        {note ? <Text color="secondary">{t('matches.squads.note', { note })}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  member: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, justifyContent: 'center' },
});
