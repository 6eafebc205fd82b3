import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '../../../components/form/PickerField';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../theme/tokens';
import { usePlaces } from '../queries';
import { PlaceSearch } from './PlaceSearch';

/** City, district and province pickers, bound to a field that holds the city's id. */
export function FormPlace({ form, name = 'cityId' }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { lineage } = usePlaces();
  const [openLevel, setOpenLevel] = useState(null);
  // A province or district that was chosen on the way to a city.
  const [areaId, setAreaId] = useState(null);
  const chosen = lineage(field.value ?? areaId);
  const within = { district: chosen.province, city: chosen.district ?? chosen.province };

  function choose(place) {
    setOpenLevel(null);
    if (place.id === chosen[place.level]?.id) return;
    const isCity = place.level === 'city';
    setAreaId(isCity ? null : place.id);
    field.onChange(isCity ? place.id : null);
  }

  const picker = (level) => ({
    label: t(`places.level.${level}`),
    value: chosen[level]?.name,
    onPress: () => setOpenLevel(level),
  });
  return (
    <>
      <PickerField
        {...picker('city')}
        icon="map-marker-outline"
        placeholder={t('places.choose.city')}
        hint={chosen.city ? null : t('places.cityHint')}
        error={fieldState.error?.message}
      />
      <View style={styles.pair}>
        <PickerField {...picker('district')} placeholder={t('places.any')} style={styles.half} />
        <PickerField {...picker('province')} placeholder={t('places.any')} style={styles.half} />
      </View>
      {openLevel && (
        <Sheet
          visible
          fill
          title={t(`places.choose.${openLevel}`)}
          onClose={() => setOpenLevel(null)}
        >
          <PlaceSearch
            level={openLevel}
            withinId={within[openLevel]?.id}
            chosenId={chosen[openLevel]?.id}
            onChoose={choose}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
  half: { flexGrow: 1, maxWidth: '100%' },
});
