import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { problemText } from '../../../api/errors';
import { useOnline } from '../../../api/online';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../theme/tokens';
import { CorrectNameSheet } from './CorrectNameSheet';
import { MemberBadge } from './MemberBadge';
import { PersonLine } from '../../teams/components/PersonLine';

/** Draws a `useMemberSheet`. */
export function MemberSheet({ teamId, sheet }) {
  const { t } = useTranslation();
  const { member, actions, failed } = sheet;
  const failure = <Failure error={failed?.error} onRetry={failed?.retry} />;
  if (!sheet.visible) return failure;
  if (sheet.correcting)
    return <CorrectNameSheet teamId={teamId} member={member} onClose={sheet.close} />;
  return (
    <Sheet visible title={t('rosters.member')} onClose={sheet.close}>
      <PersonLine person={member}>
        <MemberBadge member={member} />
      </PersonLine>
      {failure}
      <Card variant="rows">
        {actions.map((action) => (
          <ActionRow key={action.name} action={action} sheet={sheet} />
        ))}
      </Card>
    </Sheet>
  );
}

function ActionRow({ action, sheet: { member, pending, take } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { name, icon, role, danger, obstacle } = action;
  const title = t(`rosters.actions.${name}.title`);
  if (obstacle) {
    return <Row icon={icon} tone="neutral" title={title} subtitle={problemText(obstacle)} />;
  }
  const busy =
    pending?.userId === member.userId && (role ? pending.role === role : danger && !pending.role);
  return (
    <Row
      icon={icon}
      tone={danger ? 'error' : 'accent'}
      title={title}
      subtitle={t(online ? `rosters.actions.${name}.hint` : 'common.offlineHint')}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      aria-busy={busy}
      disabled={!online || Boolean(pending)}
      onPress={() => take(action)}
    />
  );
}
