import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { whyNotCancelBooking } from '#rules/bookings.js';
import { isUpcoming } from '#rules/matches.js';
import { formatMoney } from '#rules/money.js';
import { gridDateOf } from '#rules/slots.js';
import { suitsMatch } from '#rules/venue.js';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { getZone } from '../../../utils/clock';
import { useGround, useSlots } from '../../grounds/queries';
import { slotText } from '../slotText';
import { GiveUp } from './GiveUp';

/** A booking that still stands where its match was. Its booker can release it, or `move` it. */
export function LeftBooking({ booking, match, move, now }) {
  const { t } = useTranslation();
  const myId = useMe().id;
  const [isOnward, setOnward] = useState(true);
  const { groundName, laterCount: count } = booking;
  const scope = count > 0 && isOnward ? 'following' : 'this';
  const isMine = booking.userId === myId;
  const canChange =
    isMine && !whyNotCancelBooking({ booking, asOwner: myId === booking.ownerId, now });
  const canFollow = isUpcoming(match, now) && match.groundActive && !match.booked;
  return (
    <Card style={styles.card}>
      <Text variant="strong" color="warning">
        {t('bookings.left.title')}
      </Text>
      <Text>{t('grounds.pair', { first: groundName, second: slotText(t, booking, now) })}</Text>
      {!isMine && (
        <Text color="secondary">{t('bookings.left.theirs', { name: booking.bookedByName })}</Text>
      )}
      {canChange && count > 0 && (
        <SwitchRow
          title={t('bookings.left.onward', { count })}
          value={isOnward}
          onChange={setOnward}
        />
      )}
      {canChange && canFollow && (
        <Follow id={booking.id} match={match} scope={scope} move={move} now={now} />
      )}
      <GiveUp
        booking={booking}
        now={now}
        scope={scope}
        compact
        variant="secondary"
        title={t('bookings.left.release')}
      />
    </Card>
  );
}

function Follow({ id, match, scope, move, now }) {
  const { t } = useTranslation();
  const { groundId, groundName, startAt } = match;
  const ground = useGround(groundId);
  const slots = useSlots(groundId, ground.data && gridDateOf(ground.data, startAt, getZone()));
  if (!slots.data) {
    const failed = ground.error ? ground : slots;
    return <Failure error={failed.error} onRetry={failed.refetch} />;
  }
  if (ground.data.barred) return <Text color="secondary">{t('problems.barred')}</Text>;
  const slot = slots.data.find((each) => suitsMatch({ ...each, groundId }, match));
  if (!slot?.free && slot?.bookingId !== id) {
    return (
      <Text color="secondary">{t(slot ? 'bookings.left.taken' : 'problems.no_slot_then')}</Text>
    );
  }
  const { endAt, price, currency } = slot;
  const offer = {
    ground: groundName,
    slot: slotText(t, slot, now),
    price: formatMoney(price, currency),
  };
  return (
    <>
      <Text color="secondary">{t('bookings.left.free', offer)}</Text>
      <Failure error={move.error} onRetry={move.retry} />
      <Button
        write
        compact
        title={t('bookings.left.move')}
        busy={move.isPending}
        onPress={() => move.mutate({ id, endAt, price, currency, scope })}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
