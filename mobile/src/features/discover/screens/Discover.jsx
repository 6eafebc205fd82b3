import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { useMapView } from '../../../components/useMapView';
import { CityMap } from '../components/CityMap';
import { DiscoverFilters } from '../components/DiscoverFilters';
import { NearbyList } from '../components/NearbyList';
import { useOccupiedCities } from '../queries';
import { useDiscovery } from '../useDiscovery';

export function Discover({ navigation, route }) {
  const { t } = useTranslation();
  const discovery = useDiscovery();
  const mapView = useMapView();
  // The board goes by time, which a map cannot show.
  const map = discovery.kind === 'wanted' ? { wanted: false } : mapView;
  const occupied = useOccupiedCities(discovery, map.wanted);
  const withResults = discovery.cities.filter(({ id }) => occupied.data?.includes(id));
  const pinned = withResults.filter(({ lat }) => lat != null);
  const showsMap = map.wanted && (occupied.isLoading || pinned.length > 0);
  // With no results at all, the list says why.
  const cannotPin = map.wanted && !showsMap && occupied.data?.length !== 0;
  const reason = occupied.data ? 'discover.unmapped' : 'common.mapFailed';

  // Other screens lead here from the posts of the user's whole district.
  const show = route.params?.show;
  const showBoard = useEffectEvent(() => {
    navigation.setParams({ show: undefined });
    discovery.startOver({ kind: 'wanted', scope: 'district' });
  });
  useEffect(() => {
    if (show === 'wanted') showBoard();
  }, [show]);

  function listCity(city) {
    discovery.choosePlace(city);
    map.showList();
  }

  const actions = (
    <>
      {map.toggle}
      <IconButton
        icon="magnify"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );
  const filters = (
    <DiscoverFilters discovery={discovery}>
      {map.warning}
      {cannotPin && <Callout tone="warning" message={t(reason)} />}
    </DiscoverFilters>
  );
  return (
    <Page scroll={false} header={<Header title={t('discover.title')} actions={actions} />}>
      {showsMap ? (
        <CityMap
          kind={discovery.kind}
          cities={pinned}
          unpinned={withResults.filter(({ lat }) => lat == null)}
          centre={discovery.cities.find(({ lat }) => lat != null)}
          occupied={occupied}
          header={filters}
          onChoose={listCity}
          onFail={map.onFail}
        />
      ) : (
        <NearbyList discovery={discovery} header={filters} />
      )}
    </Page>
  );
}
