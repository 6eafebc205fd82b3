import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SkillBadge } from '../../../components/SkillBadge';
import { usePlaces } from '../../places/queries';
import { distanceText } from '../../places/useOrigin';
import { TeamCard } from '../../teams/components/TeamCard';
import { useNearby } from '../queries';
import { PlayerCard } from './PlayerCard';

/** The teams or players of a `useDiscovery`. */
export function NearbyList({ discovery, header }) {
  const { t } = useTranslation();
  const places = usePlaces().query;
  const nearby = useNearby(discovery);
  const { kind, cities } = discovery;

  function renderItem(item) {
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
      query={cities.length > 0 ? nearby : nowhere}
      header={header}
      renderItem={renderItem}
      empty={<NobodyNearby {...discovery} />}
    />
  );
}

function NobodyNearby({ kind, place, wider, sport, skill, change }) {
  const { t } = useTranslation();
  const named = ({ level, name }) => t(`places.named.${level}`, { name });
  const title = wider ? t('discover.widen', { place: named(wider) }) : t('discover.everywhere');
  const filtered = Boolean(sport || skill);
  return (
    <EmptyState
      icon="account-search-outline"
      title={t(`discover.${kind}.${filtered ? 'noMatch' : 'none'}`, {
        place: place ? named(place) : t('discover.anyPlace'),
      })}
      hint={t(filtered ? 'discover.noMatchHint' : 'discover.noneHint')}
      action={place && { title, onPress: () => change({ scope: wider?.level ?? null }) }}
    />
  );
}
