import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterBar } from '../../../components/Filter';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../theme/tokens';
import { PlaceFilter } from '../../places/components/PlaceFilter';
import { useNearbyGrounds } from '../useNearbyGrounds';
import { GroundList } from './GroundList';
import { WhenFilter } from './WhenFilter';

/** Mount it to open it. `preset` holds the `sport`, and may hold a `date` and a `time`. */
export function GroundChooser({ preset, onChoose, onClose }) {
  const { t } = useTranslation();
  const search = useNearbyGrounds(preset);
  const { filters, change } = search;
  return (
    <Sheet visible fill title={t('grounds.field.choose')} onClose={onClose}>
      <FilterBar>
        <PlaceFilter value={filters.place} onChange={(place) => change({ place })} />
        <WhenFilter date={filters.date} time={filters.time} onChange={change} />
      </FilterBar>
      <GroundList
        search={search}
        contentContainerStyle={styles.list}
        onPress={(ground) => {
          onClose();
          onChoose(ground);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md, paddingBottom: space.lg } });
