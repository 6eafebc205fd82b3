import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '../../../api/online';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Row } from '../../../components/Row';
import { colors } from '../../../theme/tokens';
import { useIsBlocked, useSetBlocked } from '../queries';

const LOOKS = {
  block: { icon: 'account-cancel-outline', tone: 'error' },
  unblock: { icon: 'account-check-outline', tone: 'neutral' },
};

/** Blocks a person, after asking, or unblocks them. */
export function BlockPerson({ id, name }) {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirm();
  const write = useSetBlocked(id);
  const stored = useIsBlocked(id).data;
  const isBlocked = write.isSuccess ? write.variables : stored;
  const action = isBlocked ? 'unblock' : 'block';

  async function askToBlock() {
    const agreed = await confirm({
      title: t('safety.block.question', { name }),
      message: t('safety.block.effects'),
      confirmTitle: t('safety.block.confirm'),
      danger: true,
    });
    if (agreed) write.mutate(true);
  }

  return (
    <>
      {isBlocked && <Callout tone="success" message={t('safety.block.done', { name })} />}
      <Card variant="rows">
        <Row
          {...LOOKS[action]}
          title={t(`safety.${action}.title`, { name })}
          subtitle={t(online ? `safety.${action}.hint` : 'common.offlineHint')}
          trailing={
            write.isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : null
          }
          aria-busy={write.isPending}
          disabled={!online || write.isPending}
          onPress={isBlocked ? () => write.mutate(false) : askToBlock}
        />
      </Card>
      <Failure error={write.error} onRetry={write.retry} />
    </>
  );
}
