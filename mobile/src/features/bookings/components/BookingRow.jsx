import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../../api/me';
import { Row } from '../../../components/Row';
import { sizes } from '../../../theme/tokens';
import { GroundPhoto } from '../../grounds/components/GroundPhoto';
import { slotText } from '../slotText';

/** The team, with who booked for it if that was someone else. */
function useForWhom({ teamName: team, userId, bookedByName }) {
  const { t } = useTranslation();
  if (useMe().id === userId) return team;
  return t('bookings.bookedFor', { team, name: bookedByName ?? t('terms.deletedUser') });
}

export function BookingRow({ booking, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forWhom = useForWhom(booking);
  return (
    <Row
      leading={<GroundPhoto url={booking.photoUrl} style={styles.photo} />}
      title={booking.groundName}
      subtitle={[slotText(t, booking, now), forWhom].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: sizes.avatar.lg, height: sizes.avatar.lg } });
