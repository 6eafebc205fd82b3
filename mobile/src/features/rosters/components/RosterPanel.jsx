import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountsIn } from '#rules/names.js';
import { isLeader } from '#rules/roster.js';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useLinkReset } from '../useLinkReset';
import { useMemberSheet } from '../useMemberSheet';
import { AddNamesSheet } from './AddNamesSheet';
import { InvitedList } from './InvitedList';
import { LeaveTeam } from './LeaveTeam';
import { MemberSheet } from './MemberSheet';
import { RosterMember } from './RosterMember';
import { UndoList } from './UndoList';

/**
 * A team's members, and a member's way out. A captain who is alone is asked to invite. Outsiders
 * see only how many of the players are names.
 */
export function RosterPanel({ team }) {
  const { t } = useTranslation();
  const reset = useLinkReset(team);
  const sheet = useMemberSheet(team, reset.offerAfter);
  const [adding, setAdding] = useState(false);
  const isMember = Boolean(team.viewer.role);
  const isAlone = team.memberCount === 1;
  const shown = isMember ? team.members : accountsIn(team.members);
  const hiddenCount = team.members.length - shown.length;
  return (
    <>
      <MemberSheet teamId={team.id} sheet={sheet} />
      {reset.element}
      {adding && <AddNamesSheet team={team} onClose={() => setAdding(false)} />}
      <CappedList
        items={shown}
        renderItem={(member) => <RosterMember key={member.userId} member={member} sheet={sheet} />}
      />
      {isLeader(team.viewer.role) && <InvitedList teamId={team.id} />}
      <UndoList team={team} endReason="removed" />
      {isLeader(team.viewer.role) && (
        <Card highlighted={isAlone} variant="rows">
          {isAlone && (
            <Row
              icon="account-multiple-plus"
              title={t('teams.invite.title')}
              subtitle={t('teams.invite.hint', { username: team.username })}
            />
          )}
          <Row
            icon="playlist-plus"
            title={t('rosters.names.add')}
            subtitle={isAlone ? t('rosters.names.addHint') : undefined}
            onPress={() => setAdding(true)}
          />
          {team.hasLinks && (
            <Row icon="link-off" title={t('rosters.links.title')} onPress={reset.open} />
          )}
        </Card>
      )}
      {hiddenCount > 0 && (
        <Card variant="rows">
          <Row
            icon="account-multiple-outline"
            tone="neutral"
            title={t('rosters.names.hidden', { count: hiddenCount })}
            subtitle={t('rosters.names.hiddenHint')}
          />
        </Card>
      )}
      {isMember && <LeaveTeam team={team} />}
    </>
  );
}
