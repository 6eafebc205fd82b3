import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Filter } from '../../../components/Filter';
import { Segments } from '../../../components/Segments';
import { usePlaces } from '../queries';
import { PlaceSearch } from './PlaceSearch';

const LEVELS = ['city', 'district', 'province'];

/** The request's `cityId`, `districtId` or `provinceId` for a filter's value. */
export const placeParams = (place) => (place ? { [`${place.level}Id`]: place.id } : {});

/** `value` is a city, district or province as `{level, id}`, or null for anywhere. */
export function PlaceFilter({ value, onChange }) {
  const { t } = useTranslation();
  const { nameOf } = usePlaces();
  return (
    <Filter
      fill
      label={t('places.place')}
      icon="map-marker-outline"
      any={t('places.anywhere')}
      value={value && t(`places.named.${value.level}`, { name: nameOf(value.id) })}
    >
      {(close) => (
        <Chooser
          value={value}
          onChoose={(place) => {
            close();
            onChange(place && { level: place.level, id: place.id });
          }}
        />
      )}
    </Filter>
  );
}

function Chooser({ value, onChoose }) {
  const { t } = useTranslation();
  const [level, setLevel] = useState('city');
  const chosen = usePlaces().lineage(value?.id);
  const within = { district: chosen.province, city: chosen.district ?? chosen.province };
  return (
    <>
      <Segments
        label={t('places.place')}
        options={LEVELS.map((each) => ({ value: each, label: t(`places.level.${each}`) }))}
        value={level}
        onChange={setLevel}
      />
      <PlaceSearch
        level={level}
        withinId={within[level]?.id}
        chosenId={value?.id}
        onChoose={onChoose}
      />
      <Button variant="quiet" title={t('places.anywhere')} onPress={() => onChoose(null)} />
    </>
  );
}
