import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { Segments } from '../../../components/Segments';

export function SeedsField({ sides, seeding: { modes, mode, setMode, seeds, setSeeds } }) {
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
          options={modes.map((value) => ({ value, label: t(`draws.order.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </Field>
      {mode === 'seeded' && (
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
