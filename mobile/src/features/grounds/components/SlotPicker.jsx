import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { whyNotOffer } from '#rules/bookings.js';
import { priceOfSlot } from '#rules/prices.js';
import { gridDateOf, slotsOfDay } from '#rules/slots.js';
import { addDays } from '#rules/time.js';
import { useOnline } from '../../../api/online';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getZone, useNow } from '../../../utils/clock';
import { useSlots } from '../queries';
import { DayStrip } from './DayStrip';
import { SlotGrid } from './SlotGrid';

/** The first day with a slot still to start. In a late night's small hours that is yesterday. */
function firstDay(ground, now) {
  const date = gridDateOf(ground, now, getZone());
  const hasMore = slotsOfDay(ground, date, getZone()).some(({ startAt }) => startAt > now);
  return hasMore ? date : addDays(date, 1);
}

/** Offline, the opening hours still say when the slots are and what they cost. */
const timetable = (ground, date) =>
  slotsOfDay(ground, date, getZone()).map((slot) => ({
    ...slot,
    price: priceOfSlot(ground, slot.startAt, getZone()),
    currency: ground.currency,
    free: true,
  }));

/** The days and their grids, starting on the one that holds the instant `at`. */
export function SlotPicker({ ground, at, onPress, onChangeDay }) {
  const { t } = useTranslation();
  const now = useNow();
  const online = useOnline();
  const [chosen, setChosen] = useState(at && gridDateOf(ground, at, getZone()));
  const first = firstDay(ground, now);
  const date = chosen > first ? chosen : first;
  const query = useSlots(ground.id, date);

  function grid(slots, summary) {
    const toCome = slots.filter((slot) => slot.startAt > now || slot.bookingId);
    const count = toCome.filter((slot) => slot.free && !whyNotOffer(slot, now)).length;
    return (
      <>
        <Text color="secondary">{summary ?? t('grounds.free', { count })}</Text>
        <SlotGrid date={date} slots={toCome} onPress={onPress} />
      </>
    );
  }

  return (
    <Section title={t('grounds.pickSlot')}>
      <DayStrip
        from={first}
        value={date}
        onChange={(day) => {
          setChosen(day);
          onChangeDay();
        }}
      />
      {online || query.data ? (
        <QueryState query={query}>{grid}</QueryState>
      ) : (
        grid(timetable(ground, date), t('grounds.unknownOffline'))
      )}
    </Section>
  );
}
