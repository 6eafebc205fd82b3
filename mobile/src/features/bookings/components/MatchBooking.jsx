import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { memberTeamIdsOf } from '#rules/stand-ins.js';
import { toWallClock } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { getZone } from '../../../utils/clock';
import { DirectionsRow } from '../../grounds/components/DirectionsRow';
import { GroundChooser } from '../../grounds/components/GroundChooser';
import { formatSpan } from '../../grounds/days';
import { gridFor } from '../gridFor';

/** Whether a match has its ground, and the way there. A leader, of `teamId`, is offered the booking. */
export function MatchBooking({ match, teamId }) {
  const { groundId, groundName: name, groundLat: lat, groundLng: lng } = match;
  if (groundId && !match.groundActive) return null;
  // A tournament's organiser provides its ground.
  const needsBooking = !match.booking && !match.tournamentId;
  if (!groundId && !needsBooking) return null;
  return (
    <Card variant="rows">
      {match.booking && <Booked match={match} />}
      {needsBooking && <NotBooked match={match} teamId={teamId} />}
      {groundId ? <DirectionsRow ground={{ name, lat, lng }} /> : null}
    </Card>
  );
}

function Booked({ match: { booking, viewer } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate('BookingDetail', { bookingId: booking.id });
  const name = booking.bookedByName ?? t('terms.deletedUser');
  return (
    <Row
      icon="calendar-check"
      tone="success"
      title={t('bookings.match.booked')}
      subtitle={t('bookings.match.bookedHint', { span: formatSpan(booking), name })}
      {...(memberTeamIdsOf(viewer).includes(booking.teamId) && { onPress: open })}
    />
  );
}

function NotBooked({ match, teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const { groundId, sport, startAt } = match;
  const isTyped = !groundId && Boolean(match.locationText);
  const openGrid = (id) => navigation.navigate('GroundDetail', gridFor(match, teamId, id));
  const offer = teamId && !isTyped && (
    <Button
      compact
      variant="secondary"
      title={t('bookings.confirm.book')}
      label={t('bookings.match.book')}
      onPress={() => (groundId ? openGrid(groundId) : setChoosing(true))}
    />
  );
  return (
    <>
      <Row
        icon="calendar-question"
        tone="neutral"
        title={t('bookings.match.notBooked')}
        subtitle={t(isTyped ? 'bookings.match.typedHint' : 'bookings.match.notBookedHint')}
        trailing={offer || null}
      />
      {choosing && (
        <GroundChooser
          preset={{ sport, ...toWallClock(startAt, getZone()) }}
          onChoose={({ id }) => openGrid(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
