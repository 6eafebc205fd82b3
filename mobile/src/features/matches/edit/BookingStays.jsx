import { useTranslation } from 'react-i18next';
import { isTooLateToCancel } from '#rules/bookings.js';
import { useMe } from '../../../api/me';
import { Callout } from '../../../components/Callout';
import { useNow } from '../../../utils/clock';
import { slotText } from '../../bookings/slotText';

/** The booking that goes with a match which is being moved or cancelled, and who can see to it. */
export function BookingStays({ match: { booking }, cancelling }) {
  const { t } = useTranslation();
  const now = useNow();
  const myId = useMe().id;
  if (!booking) return null;
  const whose = booking.userId === myId ? 'mine' : 'theirs';
  const next = isTooLateToCancel(booking, now) ? 'tooLate' : whose;
  return (
    <Callout
      icon="calendar-check"
      title={t('grounds.pair', { first: booking.groundName, second: slotText(t, booking, now) })}
      message={t(`bookings.stays.${next}`, {
        context: cancelling ? 'cancel' : '',
        name: booking.bookedByName,
      })}
    />
  );
}
