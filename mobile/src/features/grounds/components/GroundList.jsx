import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { usePlaces } from '../../places/queries';
import { GroundCard } from './GroundCard';

/** The results of a `useNearbyGrounds`. Other props are `PagedList`'s. */
export function GroundList({ search, onPress, ...props }) {
  return (
    <PagedList
      query={search.query}
      renderItem={(ground) => <GroundCard ground={ground} onPress={() => onPress(ground)} />}
      empty={<NoGrounds {...search} />}
      {...props}
    />
  );
}

function NoGrounds({ filters: { place }, change }) {
  const { t } = useTranslation();
  const { city, district } = usePlaces().lineage(place?.id);
  const [title, wider] = city
    ? [t('grounds.widen', { name: district.name }), { level: 'district', id: district.id }]
    : [t('grounds.everywhere'), null];
  return (
    <EmptyState
      icon="stadium-variant"
      title={t('grounds.none')}
      hint={t('grounds.noneHint')}
      action={place && { title, onPress: () => change({ place: wider }) }}
    />
  );
}
