import { useTranslation } from 'react-i18next';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useMemberSheet } from '../useMemberSheet';
import { LeaveTeam } from './LeaveTeam';
import { MemberSheet } from './MemberSheet';
import { RosterMember } from './RosterMember';

/** A team's members, and a member's way out. A captain who is alone is asked to invite. */
export function RosterPanel({ team }) {
  const { t } = useTranslation();
  const sheet = useMemberSheet(team);
  const isMember = Boolean(team.viewer.role);
  return (
    <>
      <MemberSheet sheet={sheet} />
      {isMember && team.memberCount === 1 && (
        <Card highlighted variant="rows">
          <Row
            icon="account-multiple-plus"
            title={t('teams.invite.title')}
            subtitle={t('teams.invite.hint', { username: team.username })}
          />
        </Card>
      )}
      <CappedList
        items={team.members}
        renderItem={(member) => <RosterMember key={member.userId} member={member} sheet={sheet} />}
      />
      {isMember && <LeaveTeam team={team} />}
    </>
  );
}
