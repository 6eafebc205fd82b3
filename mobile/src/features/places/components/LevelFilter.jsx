import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Filter } from '../../../components/Filter';
import { usePlaces } from '../queries';
import { PlaceSearch } from './PlaceSearch';

/** A chip for one `level` of place. `value` is an id, or null for any. */
export function LevelFilter({ level, icon, withinId, value, onChange }) {
  const { t } = useTranslation();
  const { nameOf } = usePlaces();
  const any = t(`places.anyOf.${level}`);
  return (
    <Filter fill label={t(`places.level.${level}`)} icon={icon} any={any} value={nameOf(value)}>
      {(close) => {
        function choose(place) {
          close();
          onChange(place?.id ?? null);
        }
        return (
          <>
            <PlaceSearch level={level} withinId={withinId} chosenId={value} onChoose={choose} />
            <Button variant="quiet" title={any} onPress={() => choose(null)} />
          </>
        );
      }}
    </Filter>
  );
}
