import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterBar } from '../../../components/Filter';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { SportFilter } from '../../../components/SportFilter';
import { useMapView } from '../../../components/useMapView';
import { OriginLine } from '../../places/components/OriginLine';
import { PlaceFilter } from '../../places/components/PlaceFilter';
import { GroundList } from '../components/GroundList';
import { GroundMap } from '../components/GroundMap';
import { WhenFilter } from '../components/WhenFilter';
import { useNearbyGrounds } from '../useNearbyGrounds';

export function Grounds({ navigation }) {
  const { t } = useTranslation();
  const search = useNearbyGrounds();
  const { filters, change, query } = search;
  const map = useMapView();
  const open = ({ id, freeSlot }) =>
    navigation.navigate('GroundDetail', { groundId: id, at: freeSlot?.startAt });

  const actions = (
    <>
      {map.toggle}
      <IconButton
        icon="calendar-check-outline"
        label={t('bookings.title')}
        onPress={() => navigation.navigate('MyBookings')}
      />
    </>
  );
  const controls = (
    <View>
      <FilterBar>
        <PlaceFilter value={filters.place} onChange={(place) => change({ place })} />
        <SportFilter value={filters.sport} onChange={(sport) => change({ sport })} />
        <WhenFilter date={filters.date} time={filters.time} onChange={change} />
      </FilterBar>
      <OriginLine />
      {map.warning}
    </View>
  );

  // With nothing to pin, the list says why.
  return (
    <Page scroll={false} header={<Header title={t('grounds.title')} actions={actions} />}>
      {map.wanted && query.data?.length > 0 ? (
        <GroundMap search={search} header={controls} onPress={open} onFail={map.onFail} />
      ) : (
        <GroundList search={search} header={controls} onPress={open} />
      )}
    </Page>
  );
}
