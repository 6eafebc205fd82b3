import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { ResultsMap } from '../../../components/ResultsMap';
import { Row } from '../../../components/Row';
import { distanceText } from '../../places/useOrigin';

/**
 * A pin for each of `cities`, found by the `occupied` query, and a word on the `unpinned` ones,
 * which have no coordinates. Other props are `ResultsMap`'s.
 */
export function CityMap({ kind, cities, unpinned, occupied, header, onChoose, ...map }) {
  const { t } = useTranslation();
  const renderCity = (city) => (
    <Card variant="rows">
      <Row
        icon="map-marker"
        title={t(`discover.${kind}.inCity`, { city: city.name })}
        subtitle={city.km > 0 && distanceText(t, city.km)}
        onPress={() => onChoose(city)}
      />
    </Card>
  );
  return (
    <ResultsMap
      label={t(`discover.${kind}.map`)}
      hint={t(occupied.isLoading ? 'common.loading' : `discover.${kind}.mapHint`)}
      items={cities}
      renderItem={renderCity}
      header={
        <>
          {header}
          {unpinned.length > 0 && (
            <Callout
              message={t(unpinned.length > 1 ? 'discover.unpinnedMany' : 'discover.unpinned', {
                city: unpinned[0].name,
                others: unpinned.length - 1,
              })}
            />
          )}
          {occupied.isFetchNextPageError && <Failure error={occupied.error} />}
          {occupied.hasNextPage && (
            <Button
              compact
              variant="secondary"
              title={t('discover.further')}
              busy={occupied.isFetchingNextPage}
              onPress={() => occupied.fetchNextPage()}
            />
          )}
        </>
      }
      {...map}
    />
  );
}
