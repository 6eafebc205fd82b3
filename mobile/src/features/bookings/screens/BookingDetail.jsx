import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useNow } from '../../../utils/clock';
import { BarButton } from '../components/BarButton';
import { Booker } from '../components/Booker';
import { BookingFacts } from '../components/BookingFacts';
import { CancelAsOwner } from '../components/CancelAsOwner';
import { GiveUp } from '../components/GiveUp';
import { Outcome } from '../components/Outcome';
import { SquadAction } from '../components/SquadAction';
import { StatusBadge } from '../components/StatusBadge';
import { useBooking } from '../queries';

/** For the booker, the squad that it is for, and the ground's owner, whose copy has a `booker`. */
export function BookingDetail({ navigation, route }) {
  const { t } = useTranslation();
  const now = useNow();
  const me = useMe();
  const query = useBooking(route.params.bookingId);
  return (
    <Page header={<Header back title={t('bookings.one')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(booking) => (
          <>
            <StatusBadge booking={booking} now={now} />
            {booking.cancelledByOperator && (
              <Callout tone="warning" message={t('bookings.groundHidden')} />
            )}
            {booking.cancelReason ? (
              <Callout
                tone="warning"
                title={t('bookings.cancel.reason')}
                message={booking.cancelReason}
              />
            ) : null}
            {booking.leftByMatchId && booking.startAt > now ? (
              <Callout
                tone="warning"
                message={t('bookings.left.matchGone')}
                action={{
                  title: t('bookings.squad.open'),
                  onPress: () =>
                    navigation.navigate('MatchDetail', { matchId: booking.leftByMatchId }),
                }}
              />
            ) : null}
            <BookingFacts
              booking={booking}
              now={now}
              onPressGround={() =>
                navigation.navigate('GroundDetail', {
                  groundId: booking.groundId,
                  at: booking.startAt,
                })
              }
            />
            <SquadAction booking={booking} now={now} />
            {booking.booker ? (
              <>
                <Outcome booking={booking} now={now} />
                <Booker booker={booking.booker} note={!booking.userId && t('bookings.byPhone')} />
                <CancelAsOwner key={booking.id} booking={booking} now={now} />
                {booking.booker.username && booking.userId !== me.id ? (
                  <BarButton player={booking.booker} />
                ) : null}
              </>
            ) : booking.userId === me.id ? (
              <GiveUp booking={booking} now={now} />
            ) : (
              <Booker booker={{ displayName: booking.bookedByName }} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
