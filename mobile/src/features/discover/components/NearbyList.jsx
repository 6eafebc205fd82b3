import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SkillBadge } from '../../../components/SkillBadge';
import { placeParams } from '../../places/components/PlaceFilter';
import { usePlaces } from '../../places/queries';
import { distanceText } from '../../places/useOrigin';
import { TeamCard } from '../../teams/components/TeamCard';
import { ListedPost } from '../../wanted/components/PostCard';
import { useBoard } from '../../wanted/queries';
import { useNearby } from '../queries';
import { PlayerCard } from './PlayerCard';

/** The teams, players or posts of a `useDiscovery`. */
export function NearbyList({ discovery, header }) {
  const { t } = useTranslation();
  const places = usePlaces().query;
  const { kind, cities, need, sport, skill, place } = discovery;
  const isBoard = kind === 'wanted';
  const nearby = useNearby(discovery, !isBoard);
  const where = place ? placeParams(place) : { anywhere: true };
  const board = useBoard({ kind: need, sport, skill, ...where }, isBoard && cities.length > 0);
  const results = isBoard ? board : nearby;

  function renderItem(item) {
    if (isBoard) return <ListedPost post={item} />;
    const km = cities.length > 1 && cities.find(({ id }) => id === item.cityId)?.km;
    const badges = (
      <>
        <SkillBadge skill={item.skill} />
        {km > 0 && <Badge tone="accent" icon="map-marker-distance" label={distanceText(t, km)} />}
      </>
    );
    if (kind === 'teams') return <TeamCard team={item}>{badges}</TeamCard>;
    return <PlayerCard player={item}>{badges}</PlayerCard>;
  }

  // With no city to look in, either the places have not loaded or this one has none.
  const nowhere = places.data ? { data: [], refetch: places.refetch } : places;
  return (
    <PagedList
      query={cities.length > 0 ? results : nowhere}
      header={header}
      renderItem={renderItem}
      empty={<NobodyNearby {...discovery} />}
    />
  );
}

function NobodyNearby({ kind, place, wider, sport, skill, need, change }) {
  const { t } = useTranslation();
  const named = ({ level, name }) => t(`places.named.${level}`, { name });
  const title = wider ? t('discover.widen', { place: named(wider) }) : t('discover.everywhere');
  const filtered = Boolean(sport || skill || (kind === 'wanted' && need));
  return (
    <EmptyState
      icon="account-search-outline"
      title={t(`discover.${kind}.${filtered ? 'noMatch' : 'none'}`, {
        place: place ? named(place) : t('discover.anyPlace'),
      })}
      hint={t(filtered ? 'discover.noMatchHint' : 'discover.noneHint', { context: kind })}
      action={place && { title, onPress: () => change({ scope: wider?.level ?? null }) }}
    />
  );
}
