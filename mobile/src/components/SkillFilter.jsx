import { useTranslation } from 'react-i18next';
import { skillOptions } from '../utils/options';
import { ChoiceFilter } from './Filter';

/** `value` is a skill level, or null for any. */
export function SkillFilter({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChoiceFilter
      label={t('common.skill')}
      any={t('common.anySkill')}
      icon="signal-cellular-3"
      options={skillOptions(t)}
      value={value}
      onChange={onChange}
    />
  );
}
