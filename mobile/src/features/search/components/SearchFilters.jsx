import { FilterBar } from '../../../components/Filter';
import { SkillFilter } from '../../../components/SkillFilter';
import { SportFilter } from '../../../components/SportFilter';
import { LevelFilter } from '../../places/components/LevelFilter';
import { usePlaces } from '../../places/queries';

/** The four chips. The city always lies in the province, so the two cannot contradict. */
export function SearchFilters({ filters, onChange }) {
  const { lineage } = usePlaces();
  const { provinceId, cityId, skill, sport } = filters;
  const change = (changes) => onChange({ ...filters, ...changes });
  return (
    <FilterBar>
      <LevelFilter
        level="province"
        icon="map-outline"
        value={provinceId}
        onChange={(id) => change({ provinceId: id, cityId: id === provinceId ? cityId : null })}
      />
      <LevelFilter
        level="city"
        icon="map-marker-outline"
        withinId={provinceId}
        value={cityId}
        onChange={(id) =>
          change({ cityId: id, provinceId: lineage(id).province?.id ?? provinceId })
        }
      />
      <SkillFilter value={skill} onChange={(value) => change({ skill: value })} />
      <SportFilter value={sport} onChange={(value) => change({ sport: value })} />
    </FilterBar>
  );
}
