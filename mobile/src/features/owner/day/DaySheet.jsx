import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PageBody } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { useNow } from '../../../utils/clock';
import { dateOf } from '../../grounds/days';
import { BlockSheet } from '../components/BlockSheet';
import { LiftSheet } from '../components/LiftSheet';
import { DayBar } from './DayBar';
import { DayRow } from './DayRow';
import { Grid } from './Grid';
import { freeRunFrom } from './layout';
import { PhoneBookingSheet } from './PhoneBookingSheet';
import { useDaySheet } from './queries';

/** The owner's courts for a day. A tap opens a cell's booking or block, or books it. */
export function DaySheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [chosen, setDate] = useState(null);
  const date = chosen ?? dateOf(now);
  const query = useDaySheet(date);
  const [{ court, slot, run, block }, setOpen] = useState({});
  const close = () => setOpen({});

  function open(column, cell) {
    if (cell.booking) navigation.navigate('BookingDetail', { bookingId: cell.booking.id });
    else setOpen(cell.block ? { block: cell.block } : { court: column, slot: cell });
  }

  const sheet = ({ courts, cancelled }) =>
    courts.length === 0 ? (
      <PageBody>
        <EmptyState
          icon="stadium-variant"
          title={t('daySheet.noCourts')}
          hint={t('daySheet.noCourtsHint')}
        />
        <Cancelled bookings={cancelled} date={date} />
      </PageBody>
    ) : (
      <Grid
        key={date}
        courts={courts}
        date={date}
        now={now}
        onPressCell={open}
        onPressCourt={({ id }) => navigation.navigate('OwnerGround', { groundId: id })}
      >
        <Cancelled bookings={cancelled} date={date} />
      </Grid>
    );

  return (
    <>
      <DayBar date={date} now={now} onChange={setDate} />
      <QueryState
        query={query}
        skeleton={
          <PageBody>
            <Skeleton />
          </PageBody>
        }
      >
        {sheet}
      </QueryState>
      {slot && (
        <PhoneBookingSheet
          court={court}
          slot={slot}
          now={now}
          onBlock={() => setOpen({ court, run: freeRunFrom(court.cells, slot) })}
          onClose={close}
        />
      )}
      {run && <BlockSheet groundId={court.id} slots={run} onClose={close} />}
      {block && <LiftSheet groundId={block.groundId} block={block} onClose={close} />}
    </>
  );
}

/** Shown for closed courts too, since the owner still has to ring their phone customers. */
function Cancelled({ bookings, date }) {
  const { t } = useTranslation();
  if (bookings.length === 0) return null;
  return (
    <Section title={t('bookings.tab.cancelled')} count={bookings.length}>
      <Card variant="rows">
        {bookings.map((booking) => (
          <DayRow key={booking.id} booking={booking} date={date} />
        ))}
      </Card>
    </Section>
  );
}
