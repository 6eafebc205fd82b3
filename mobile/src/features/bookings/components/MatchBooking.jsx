import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toWallClock } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { getZone } from '../../../utils/clock';
import { GroundChooser } from '../../grounds/components/GroundChooser';

/** Whether a match has its ground. A leader, of the team `teamId`, is offered the booking. */
export function MatchBooking({ match, teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const { booked, groundId, sport, startAt } = match;
  const openGrid = (id) =>
    navigation.navigate('GroundDetail', { groundId: id, at: startAt, teamId });
  const offer = teamId && !booked && (
    <Button
      compact
      variant="secondary"
      title={t('bookings.confirm.book')}
      label={t('bookings.match.book')}
      onPress={() => (groundId ? openGrid(groundId) : setChoosing(true))}
    />
  );
  return (
    <Card variant="rows">
      <Row
        icon={booked ? 'calendar-check' : 'calendar-question'}
        tone={booked ? 'success' : 'neutral'}
        title={t(booked ? 'bookings.match.booked' : 'bookings.match.notBooked')}
        subtitle={booked ? match.bookedGroundName : t('bookings.match.notBookedHint')}
        trailing={offer || null}
      />
      {choosing && (
        <GroundChooser
          preset={{ sport, ...toWallClock(startAt, getZone()) }}
          onChoose={({ id }) => openGrid(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
