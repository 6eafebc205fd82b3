import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { TextField, VERBATIM } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { NoData } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { usePlaces } from '../queries';

/** The searchable list of one level's places, for a `Sheet` with `fill`. */
export function PlaceSearch({ level, withinId, chosenId, onChoose }) {
  const { t } = useTranslation();
  const { query, search, lineage } = usePlaces();
  const [typed, setTyped] = useState('');
  const wanted = useDeferredValue(typed);
  const found = useMemo(() => search(level, wanted, withinId), [search, level, wanted, withinId]);

  /** Before anything is typed, the list is two runs from A to Z, and each needs saying. */
  function headingAt(index) {
    if (wanted.trim() || !found[0].major) return null;
    if (index === 0) return t('places.major');
    return found[index - 1].major && !found[index].major ? t('places.others') : null;
  }

  function renderPlace({ item: place, index }) {
    const heading = headingAt(index);
    const { district, province } = lineage(place.parentId);
    const above = district
      ? t('places.inside', { name: district.name, parent: province.name })
      : province?.name;
    const name = place.alsoCalled
      ? t('places.alsoCalled', { name: place.name, other: place.alsoCalled })
      : place.name;
    const tick = <Icon name="check" size={sizes.icon.md} color={colors.accent} />;
    return (
      <>
        {heading && (
          <Text variant="overline" color="secondary" style={styles.heading}>
            {heading}
          </Text>
        )}
        <Row
          title={name}
          subtitle={above}
          label={above && t('places.inside', { name, parent: above })}
          trailing={place.id === chosenId ? tick : null}
          onPress={() => onChoose(place)}
        />
      </>
    );
  }

  const none = (
    <EmptyState icon="map-search" title={t('places.none')} hint={t('places.noneHint')} />
  );
  return (
    <>
      <TextField
        label={t('places.search')}
        hideLabel
        icon="magnify"
        placeholder={t(level === 'city' ? 'places.searchCityHint' : 'places.searchHint')}
        value={typed}
        onChangeText={setTyped}
        enterKeyHint="search"
        {...VERBATIM}
      />
      <FlatList
        data={found}
        keyExtractor={(place) => String(place.id)}
        renderItem={renderPlace}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={query.data ? none : <NoData query={query} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
