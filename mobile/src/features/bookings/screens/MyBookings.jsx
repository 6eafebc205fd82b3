import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { Tabs } from '../../../components/Tabs';
import { useNow } from '../../../utils/clock';
import { BookingCard } from '../components/BookingCard';
import { useBooking, useBookings } from '../queries';
import { slotText } from '../slotText';

const TABS = ['upcoming', 'past', 'cancelled'];

/** `booked` is the id of a booking that was just made. */
export function MyBookings({ navigation, route }) {
  const { t } = useTranslation();
  const now = useNow();
  const [tab, setTab] = useState(TABS[0]);
  const query = useBookings(tab);
  const booked = useBooking(route.params?.booked).data;
  const isNews = tab === 'upcoming' && booked?.status === 'confirmed';

  const header = (
    <>
      <Tabs
        options={TABS.map((value) => ({ value, label: t(`bookings.tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {isNews && (
        <Callout
          tone="success"
          title={t('bookings.made')}
          message={t('grounds.pair', {
            first: booked.groundName,
            second: slotText(t, booked, now),
          })}
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`bookings.none.${tab}`)}
      action={{
        title: t('bookings.find'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Grounds' }),
      }}
    />
  );
  return (
    <Page scroll={false} header={<Header back title={t('bookings.title')} />}>
      <PagedList
        query={query}
        header={header}
        empty={isNews ? null : empty}
        renderItem={(booking) => (
          <BookingCard booking={booking} now={now} highlighted={booking.id === booked?.id} />
        )}
      />
    </Page>
  );
}
