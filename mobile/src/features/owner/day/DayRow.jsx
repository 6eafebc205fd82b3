import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { formatSpan } from '../../grounds/days';

/** A booking in an owner's list: who, when and on which court. */
export function DayRow({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, avatarUrl } = booking.booker;
  return (
    <Row
      leading={<Avatar size="sm" name={displayName} url={avatarUrl} />}
      title={displayName ?? t('terms.deletedUser')}
      subtitle={t('grounds.pair', { first: formatSpan(booking), second: booking.groundName })}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
