import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { Segments } from '../../../components/Segments';

export function SeedsField({ sides, seeding: { isSeeded, setSeeded, seeds, setSeeds } }) {
  const { t } = useTranslation();
  const options = sides.map(({ entryId, name }) => {
    const place = seeds.indexOf(entryId) + 1;
    return { value: entryId, label: place ? t('draws.seed', { place, name }) : name };
  });
  return (
    <>
      <Field label={t('draws.order.label')}>
        <Segments
          label={t('draws.order.label')}
          options={[
            { value: false, label: t('draws.order.shuffled') },
            { value: true, label: t('draws.order.seeded') },
          ]}
          value={isSeeded}
          onChange={setSeeded}
        />
      </Field>
      {isSeeded && (
        <Field label={t('draws.seedsLabel')} hint={t('draws.seedsHint')}>
          <ChipGroup
            multiple
            label={t('draws.seedsLabel')}
            options={options}
            value={seeds}
            onChange={setSeeds}
          />
        </Field>
      )}
    </>
  );
}
