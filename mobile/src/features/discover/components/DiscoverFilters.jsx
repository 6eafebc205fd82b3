import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WANTED_KINDS } from '#rules/wanted.js';
import { ChoiceFilter, FilterBar } from '../../../components/Filter';
import { Segments } from '../../../components/Segments';
import { SkillFilter } from '../../../components/SkillFilter';
import { SportFilter } from '../../../components/SportFilter';
import { Tabs } from '../../../components/Tabs';
import { space } from '../../../theme/tokens';
import { OriginLine } from '../../places/components/OriginLine';
import { PlaceFilter } from '../../places/components/PlaceFilter';

const KINDS = ['teams', 'players', 'wanted'];

/** The controls of a `useDiscovery`, with `children` beneath them. */
export function DiscoverFilters({ discovery, children }) {
  const { t } = useTranslation();
  const { kind, place, scope, scopes, sport, skill, cities, change, choosePlace } = discovery;
  return (
    <View style={styles.filters}>
      <Tabs
        even
        options={KINDS.map((value) => ({ value, label: t(`discover.${value}.title`) }))}
        value={kind}
        onChange={(value) => change({ kind: value })}
      />
      <FilterBar>
        <PlaceFilter value={place} onChange={choosePlace} />
        <SportFilter value={sport} onChange={(value) => change({ sport: value })} />
        <SkillFilter value={skill} onChange={(value) => change({ skill: value })} />
        {kind === 'wanted' && (
          <ChoiceFilter
            label={t('wanted.filter.label')}
            any={t('wanted.filter.any')}
            icon="bullhorn-outline"
            options={WANTED_KINDS.map((value) => ({ value, label: t(`wanted.filter.${value}`) }))}
            value={discovery.need}
            onChange={(value) => change({ need: value })}
          />
        )}
      </FilterBar>
      {scopes.length > 1 && (
        <Segments
          label={t('discover.scope')}
          options={scopes.map((value) => ({ value, label: t(`places.level.${value}`) }))}
          value={scope}
          onChange={(value) => change({ scope: value })}
        />
      )}
      {kind !== 'wanted' && cities.length > 1 && <OriginLine />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.sm } });
