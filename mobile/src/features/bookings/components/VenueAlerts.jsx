import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isUpcoming } from '#rules/matches.js';
import { Callout } from '../../../components/Callout';
import { formatDay } from '../../../utils/time';
import { gridFor } from '../gridFor';
import { useMoveBooking } from '../queries';
import { slotText } from '../slotText';
import { LeftBooking } from './LeftBooking';

/** What has come between a match and its ground. `teamId` is the side that the user leads, if any. */
export function VenueAlerts({ match, teamId, now }) {
  // Held here, since its outcome is shown after the booking's own card has gone.
  const move = useMoveBooking();
  return (
    <>
      {isUpcoming(match, now) && <Loss match={match} teamId={teamId} />}
      {match.leftBookings?.map((booking) => (
        <LeftBooking key={booking.id} booking={booking} match={match} move={move} now={now} />
      ))}
      {move.data && move.data.id === match.booking?.id && <Moved booking={move.data} now={now} />}
    </>
  );
}

function Loss({ match, teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosed = match.groundActive === false;
  if (!isClosed && !match.bookingLost) return null;
  const kind = isClosed ? 'closed' : 'lost';
  const rebook = {
    title: t('bookings.lost.again'),
    onPress: () => navigation.navigate('GroundDetail', gridFor(match, teamId)),
  };
  return (
    <Callout
      tone="warning"
      title={t(`bookings.${kind}.title`)}
      message={t(`bookings.${kind}.message`, { ground: match.groundName })}
      action={teamId && !isClosed ? rebook : null}
    />
  );
}

function Moved({ booking, now }) {
  const { t } = useTranslation();
  const days = booking.skipped.map((startAt) => formatDay(startAt, now)).join(', ');
  return (
    <Callout
      tone={days ? 'warning' : 'success'}
      title={t('bookings.left.moved')}
      message={days ? t('bookings.left.skipped', { days }) : slotText(t, booking, now)}
    />
  );
}
