import { space } from '../../theme/tokens';
import { LeaveTeam } from './components/LeaveTeam';
import { MEMBER_HEIGHT } from './components/MemberCard';
import { MemberSheet } from './components/MemberSheet';
import { RosterMember } from './components/RosterMember';
import { useMemberSheet } from './useMemberSheet';

/** A team's members, as a page's `list` with the `head` that goes above it. */
export function useRosterPanel(team) {
  const sheet = useMemberSheet(team);
  return {
    head: <MemberSheet sheet={sheet} />,
    rows: team.members.map((member) => (
      <RosterMember key={member.userId} member={member} sheet={sheet} />
    )),
    rowHeight: MEMBER_HEIGHT,
    gaps: { between: space.sm },
    footer: team.viewer.role ? <LeaveTeam team={team} /> : null,
  };
}
