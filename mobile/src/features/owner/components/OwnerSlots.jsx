import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { gridDateOf } from '#rules/slots.js';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getZone, useNow } from '../../../utils/clock';
import { DayStrip } from '../../grounds/components/DayStrip';
import { SlotGrid } from '../../grounds/components/SlotGrid';
import { useSlots } from '../../grounds/queries';
import { BlockSheet } from './BlockSheet';
import { LiftSheet } from './LiftSheet';

/** The slots from this one up to the next that is taken. */
function freeRunFrom(slots, { startAt }) {
  const later = slots.filter((slot) => slot.startAt >= startAt);
  const taken = later.findIndex((slot) => slot.bookingId || slot.block);
  return taken < 0 ? later : later.slice(0, taken);
}

/** A ground's grid by day. A tap opens a slot's booking, lifts its block, or blocks it. */
export function OwnerSlots({ ground }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const first = gridDateOf(ground, now, getZone());
  const [date, setDate] = useState(first);
  const query = useSlots(ground.id, date);
  const [{ run, block }, setSheet] = useState({});
  const close = () => setSheet({});

  function describe(slot) {
    if (slot.bookingId) return { caption: t('owner.slot.booked'), tone: 'success' };
    if (slot.block) return { caption: t('owner.slot.blocked'), tone: 'warning' };
    const isOver = slot.endAt <= now;
    return { caption: t(isOver ? 'owner.slot.over' : 'owner.slot.free'), disabled: isOver };
  }

  function open(slot) {
    if (slot.bookingId) navigation.navigate('BookingDetail', { bookingId: slot.bookingId });
    else setSheet(slot.block ? { block: slot.block } : { run: freeRunFrom(query.data, slot) });
  }

  return (
    <Section title={t('owner.slots')}>
      <DayStrip from={first} value={date} onChange={setDate} />
      <Text color="secondary">{t('owner.slotsHint')}</Text>
      <QueryState query={query}>
        {(slots) => <SlotGrid slots={slots} describe={describe} onPress={open} />}
      </QueryState>
      {run && <BlockSheet groundId={ground.id} slots={run} onClose={close} />}
      {block && <LiftSheet groundId={ground.id} block={block} onClose={close} />}
    </Section>
  );
}
