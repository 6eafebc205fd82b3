import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { SPORT_ICONS } from '../../../utils/options';

/** Which of the `teams` that the user leads will play. With one, there is nothing to choose. */
export function TeamChips({ teams, value, onChange }) {
  const { t } = useTranslation();
  if (teams.length < 2) return null;
  const label = t('newMatch.team');
  const options = teams.map(({ id, name, sport }) => ({
    value: id,
    label: name,
    icon: SPORT_ICONS[sport],
  }));
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
