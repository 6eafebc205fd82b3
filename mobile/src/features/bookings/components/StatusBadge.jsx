import { useTranslation } from 'react-i18next';
import { bookingStatus } from '#rules/bookings.js';
import { Badge } from '../../../components/Badge';

const LOOKS = {
  confirmed: { tone: 'success', icon: 'check-circle-outline' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
  cancelled_by_user: { tone: 'neutral', icon: 'close-circle-outline' },
  cancelled_by_owner: { tone: 'error', icon: 'close-circle-outline' },
  cancelled_by_operator: { tone: 'error', icon: 'close-circle-outline' },
};

export function StatusBadge({ booking, now }) {
  const { t } = useTranslation();
  const status = booking.cancelledByOperator
    ? 'cancelled_by_operator'
    : bookingStatus(booking, now);
  return <Badge {...LOOKS[status]} label={t(`bookings.status.${status}`)} />;
}
