import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { gridDateOf } from '#rules/slots.js';
import { addDays } from '#rules/time.js';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { getZone, useNow } from '../../../utils/clock';
import { DayStrip } from '../../grounds/components/DayStrip';
import { dateOf } from '../../grounds/days';
import { useMyGrounds, useOwnersDay } from '../queries';
import { DayBooking } from './DayBooking';

const DAYS_BACK = 30;

/** A day's bookings across the owner's grounds. */
export function DayBookings() {
  const { t } = useTranslation();
  const now = useNow();
  const today = dateOf(now);
  const [chosen, setDate] = useState(null);
  // In the small hours, a ground that is still open is on yesterday's grid.
  const open = useMyGrounds().data?.filter((ground) => ground.active) ?? [];
  const [running = today] = open.map((ground) => gridDateOf(ground, now, getZone())).sort();
  const date = chosen ?? running;
  return (
    <PagedList
      query={useOwnersDay(date)}
      header={<DayStrip from={addDays(today, -DAYS_BACK)} value={date} onChange={setDate} />}
      renderItem={(booking) => <DayBooking booking={booking} now={now} />}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('owner.noBookings')}
          hint={t('owner.noBookingsHint')}
        />
      }
    />
  );
}
