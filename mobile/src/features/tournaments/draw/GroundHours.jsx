import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import { useClashes } from '../queries';

/** Offers to block a draw's hours at the organiser's ground, and names the bookings in the way. */
export function GroundHours({ tournament, plan, value, onChange }) {
  const { t } = useTranslation();
  const clashes = useClashes(tournament, plan);
  return (
    <>
      <Card variant="rows">
        <SwitchRow
          title={t('draws.block.title')}
          subtitle={t('draws.block.hint', { ground: tournament.groundName })}
          value={value}
          onChange={onChange}
        />
      </Card>
      <QueryState query={clashes}>
        {(bookings) => bookings.length > 0 && <Clashes bookings={bookings} />}
      </QueryState>
    </>
  );
}

function Clashes({ bookings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Callout
        tone="warning"
        title={t('draws.block.clashes', { count: bookings.length })}
        message={t('draws.block.stands')}
      />
      <Card variant="rows">
        <CappedList
          gap={0}
          items={bookings}
          renderItem={({ id, name, startAt, endAt }) => (
            <Row
              key={id}
              title={name ?? t('terms.deletedUser')}
              subtitle={t('draws.block.span', { startAt, endAt })}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
            />
          )}
        />
      </Card>
    </>
  );
}
