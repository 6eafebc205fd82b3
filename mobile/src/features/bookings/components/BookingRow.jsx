import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { sizes } from '../../../theme/tokens';
import { GroundPhoto } from '../../grounds/components/GroundPhoto';
import { slotText } from '../slotText';

export function BookingRow({ booking, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      leading={<GroundPhoto url={booking.photoUrl} style={styles.photo} />}
      title={booking.groundName}
      subtitle={slotText(t, booking, now)}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: sizes.avatar.lg, height: sizes.avatar.lg } });
