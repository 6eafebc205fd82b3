import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { BookingRow } from './BookingRow';

/** Home's section. */
export function UpcomingBookings({ bookings, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = {
    title: t('home.seeAll'),
    label: t('bookings.seeAll'),
    onPress: () => navigation.navigate('MyBookings'),
  };
  return (
    <Section title={t('bookings.upcoming')} action={seeAll}>
      <Card variant="rows">
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} now={now} />
        ))}
      </Card>
    </Section>
  );
}
