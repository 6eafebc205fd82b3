import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { datedUnlessOn, formatSpan } from '../../grounds/days';

/** A booking in an owner's list for `date`: who, when and on which court. */
export function DayRow({ booking, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, avatarUrl } = booking.booker;
  const when = datedUnlessOn(date, booking, formatSpan(booking));
  return (
    <Row
      leading={<Avatar size="sm" name={displayName} url={avatarUrl} />}
      title={displayName ?? t('terms.deletedUser')}
      subtitle={t('grounds.pair', { first: when, second: booking.groundName })}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
