import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bookingStatus } from '#rules/bookings.js';
import { formatMoney } from '#rules/money.js';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { ContactRow } from '../../bookings/components/ContactRow';
import { StatusBadge } from '../../bookings/components/StatusBadge';
import { formatSpan } from '../../grounds/days';

/** One booking of the owner's day: when, where, who, and how to reach them. */
export function DayBooking({ booking, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, booker, teamName, groundName, price, currency } = booking;
  const status = bookingStatus(booking, now);
  const name = booker.displayName ?? t('terms.deletedUser');
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="heading" color={status === 'confirmed' ? 'text' : 'muted'}>
          {formatSpan(booking)}
        </Text>
        {status === 'confirmed' ? (
          <Text variant="strong" color="accent">
            {formatMoney(price, currency)}
          </Text>
        ) : (
          <StatusBadge booking={booking} now={now} />
        )}
      </View>
      <Row
        leading={<Avatar size="sm" name={booker.displayName} url={booker.avatarUrl} />}
        title={teamName ? t('grounds.pair', { first: name, second: teamName }) : name}
        subtitle={groundName}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
      />
      {booker.contact ? <ContactRow contact={booker.contact} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
