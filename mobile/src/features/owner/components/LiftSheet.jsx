import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useLiftBlock } from '../queries';

/** A block and its reason, to lift it. Mount it to open it. */
export function LiftSheet({ groundId, block, onClose }) {
  const { t } = useTranslation();
  const { id, startAt, endAt, reason } = block;
  const lift = useLiftBlock(groundId, {
    onSuccess: onClose,
    // Lifted already, on another phone or by a try whose reply was lost.
    onError: (error) => error.status === 404 && onClose(),
  });
  return (
    <Sheet visible title={t('owner.slot.blocked')} onClose={onClose}>
      <Row
        icon="cancel"
        tone="warning"
        title={t('owner.block.span', { startAt, endAt })}
        subtitle={reason}
      />
      <Failure error={lift.error} onRetry={lift.retry} />
      <Button
        write
        title={t('owner.block.lift')}
        busy={lift.isPending}
        onPress={() => lift.mutate(id)}
      />
    </Sheet>
  );
}
