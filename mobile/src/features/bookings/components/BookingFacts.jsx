import { useTranslation } from 'react-i18next';
import { formatMoney } from '#rules/money.js';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { formatDay } from '../../../utils/time';
import { formatSpan } from '../../grounds/days';

/** Where, when and how much, for a booking that is made or about to be. */
export function BookingFacts({ booking, now, onPressGround }) {
  const { t } = useTranslation();
  const { groundName, address, startAt, price, currency, teamName } = booking;
  const isOwed = !booking.status?.startsWith('cancelled') && booking.outcome !== 'paid';
  return (
    <Card variant="rows">
      <Row icon="stadium-variant" title={groundName} subtitle={address} onPress={onPressGround} />
      <Row icon="calendar-clock" title={formatSpan(booking)} subtitle={formatDay(startAt, now)} />
      {booking.weeklyId ? <Row icon="repeat" title={t('bookings.everyWeek')} /> : null}
      <Row
        icon="cash"
        title={formatMoney(price, currency)}
        subtitle={isOwed && t('bookings.payAtVenue')}
      />
      {teamName ? (
        <Row icon="shield-account-outline" title={teamName} subtitle={t('bookings.forTeam')} />
      ) : null}
    </Card>
  );
}
