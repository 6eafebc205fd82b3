import { useTranslation } from 'react-i18next';
import { accountsIn } from '#rules/names.js';
import { useMe } from '../../../api/me';
import { useOnline } from '../../../api/online';
import { CappedList } from '../../../components/CappedList';
import { Failure } from '../../../components/Failure';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAskThenWrite } from '../../../components/useAskThenWrite';
import { PASS, stepFor } from '../memberActions';
import { useSetRole } from '../queries';
import { MemberCard } from './MemberCard';

/** A leaving captain chooses the next one. `onDone` runs once the captaincy has passed. */
export function HandOverSheet({ team, onDone, onClose }) {
  const { t } = useTranslation();
  const ask = useAskThenWrite();
  const online = useOnline();
  const me = useMe();
  const pass = useSetRole(team.id, onDone);
  const others = accountsIn(team.members).filter((member) => member.userId !== me.id);

  const renderMember = (member) => (
    <MemberCard
      key={member.userId}
      member={member}
      icon="chevron-right"
      label={t('rosters.handOver.choose', { name: member.displayName })}
      busy={pass.isPending && pass.variables.userId === member.userId}
      disabled={!online || pass.isPending}
      onPress={() => ask(stepFor(t, PASS, member, pass))}
    />
  );
  return (
    <Sheet visible title={t('rosters.handOver.title')} onClose={onClose}>
      <Text color="secondary">{t(online ? 'rosters.handOver.hint' : 'common.offlineHint')}</Text>
      <Failure error={pass.error} onRetry={pass.retry} />
      <CappedList items={others} renderItem={renderMember} />
    </Sheet>
  );
}
