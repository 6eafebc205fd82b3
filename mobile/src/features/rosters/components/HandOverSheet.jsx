import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../api/online';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useMe } from '../../profile/queries';
import { PASS, questionFor } from '../memberActions';
import { useSetRole } from '../queries';
import { MEMBER_HEIGHT, MemberCard } from './MemberCard';

/** A leaving captain chooses the next one. `onDone` runs once the captaincy has passed. */
export function HandOverSheet({ team, onDone, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const me = useMe();
  const pass = useSetRole(team.id, onDone);
  const others = team.members.filter((member) => member.userId !== me.id);

  async function choose(member) {
    if (!(await confirm(questionFor(t, PASS, member)))) return;
    pass.mutate({ userId: member.userId, role: PASS.role });
  }

  const rows = others.map((member) => (
    <MemberCard
      key={member.userId}
      member={member}
      icon="chevron-right"
      label={t('rosters.handOver.choose', { name: member.displayName })}
      busy={pass.isPending && pass.variables.userId === member.userId}
      disabled={!online || pass.isPending}
      onPress={() => choose(member)}
    />
  ));
  const list = { rows, rowHeight: MEMBER_HEIGHT, gaps: { between: space.sm } };
  return (
    <Sheet visible title={t('rosters.handOver.title')} list={list} onClose={onClose}>
      <Text color="secondary">{t(online ? 'rosters.handOver.hint' : 'common.offlineHint')}</Text>
      <Failure error={pass.error} onRetry={pass.retry} />
    </Sheet>
  );
}
