import { useTranslation } from 'react-i18next';
import { slotAt } from '#rules/slots.js';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { hasData, NoData } from '../../../components/QueryState';
import { getZone } from '../../../utils/clock';
import { instantIn } from '../../grounds/days';
import { useGround } from '../../grounds/queries';
import { Offer } from '../components/Offer';
import { useMatchToBook } from '../queries';

export function BookingConfirm({ navigation, route }) {
  const { t } = useTranslation();
  const { groundId, teamId, matchId } = route.params;
  const match = useMatchToBook(matchId).data;
  const query = useGround(groundId);
  const header = <Header back title={t('bookings.confirm.title')} />;
  const startAt = instantIn(route.params.startAt);
  const slot = hasData(query) && startAt && slotAt(query.data, startAt, getZone());
  if (slot && slot.startAt === startAt) {
    return (
      <Offer
        key={groundId + startAt}
        header={header}
        ground={query.data}
        slot={slot}
        preset={teamId}
        match={match}
      />
    );
  }
  const toGrid = () => navigation.popTo('GroundDetail', { groundId, teamId, matchId });
  return (
    <Page header={header}>
      {hasData(query) ? (
        <EmptyState
          icon="calendar-remove"
          title={t('problems.not_a_slot')}
          action={{ title: t('grounds.pickSlot'), onPress: toGrid }}
        />
      ) : (
        <NoData query={query} />
      )}
    </Page>
  );
}
