import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { BookingRow } from './BookingRow';

/** Home's section. */
export function UpcomingBookings({ bookings, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toCome = bookings.filter(({ endAt }) => endAt > now);
  const seeAll = {
    title: t('home.seeAll'),
    label: t('bookings.seeAll'),
    onPress: () => navigation.navigate('MyBookings'),
  };
  return (
    <Section title={t('bookings.upcoming')} action={seeAll}>
      <Card variant="rows">
        {toCome.map((booking) => (
          <BookingRow key={booking.id} booking={booking} now={now} />
        ))}
        {toCome.length === 0 && (
          <Row
            icon="stadium-variant"
            tone="neutral"
            title={t('bookings.none.upcoming')}
            subtitle={t('bookings.find')}
            onPress={() => navigation.navigate('Grounds')}
          />
        )}
      </Card>
    </Section>
  );
}
