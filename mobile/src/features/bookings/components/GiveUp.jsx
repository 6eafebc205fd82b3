import { useTranslation } from 'react-i18next';
import { whyNotCancelBooking } from '#rules/bookings.js';
import { problemText } from '../../../api/errors';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { useCancelBooking } from '../queries';
import { slotText } from '../slotText';

/**
 * The booker's Cancel, or why it is too late for it. The rest of the squad gets neither.
 * Other props are the button's.
 */
export function GiveUp({ booking, now, compact, scope, ...button }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const write = useCancelBooking(booking);
  const myId = useMe().id;
  const asOwner = myId === booking.ownerId;
  if (myId !== booking.userId) return null;
  const objection = whyNotCancelBooking({ booking, asOwner, now });
  if (objection) {
    return objection.code === 'too_late_to_cancel' ? (
      <Text variant="caption" color="muted">
        {problemText(objection)}
      </Text>
    ) : null;
  }

  async function cancel() {
    const agreed = await confirm({
      title: t('bookings.cancel.question', { context: scope }),
      message: t('grounds.pair', { first: booking.groundName, second: slotText(t, booking, now) }),
      confirmTitle: t('bookings.cancel.action'),
      cancelTitle: t('bookings.cancel.keep'),
      danger: true,
    });
    if (agreed) write.mutate({ scope });
  }

  return (
    <>
      <Failure error={write.error} onRetry={write.retry} />
      <Button
        write
        compact={compact}
        variant={compact ? 'quiet' : 'danger'}
        title={t('bookings.cancel.action')}
        busy={write.isPending}
        onPress={cancel}
        {...button}
      />
    </>
  );
}
