import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { FilterBar } from '../../../components/Filter';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { MAP_AVAILABLE } from '../../../components/PinMap';
import { SportFilter } from '../../../components/SportFilter';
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
  const [view, setView] = useState('list');
  const wantsMap = view === 'map';
  const open = ({ id, freeSlot }) =>
    navigation.navigate('GroundDetail', { groundId: id, at: freeSlot?.startAt });

  const actions = (
    <>
      {MAP_AVAILABLE && (
        <IconButton
          icon={wantsMap ? 'format-list-bulleted' : 'map-outline'}
          label={t(wantsMap ? 'grounds.showList' : 'grounds.showMap')}
          onPress={() => setView(wantsMap ? 'list' : 'map')}
        />
      )}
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
      {view === 'mapFailed' && <Callout tone="warning" message={t('grounds.mapFailed')} />}
    </View>
  );

  // With nothing to pin, the list says why.
  return (
    <Page scroll={false} header={<Header title={t('grounds.title')} actions={actions} />}>
      {wantsMap && query.data?.length > 0 ? (
        <GroundMap
          grounds={query.data}
          header={controls}
          onPress={open}
          onFail={() => setView('mapFailed')}
        />
      ) : (
        <GroundList search={search} header={controls} onPress={open} />
      )}
    </Page>
  );
}
