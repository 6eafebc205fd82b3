import { useTranslation } from 'react-i18next';
import { sportOptions } from '../utils/options';
import { ChoiceFilter } from './Filter';

/** `value` is a sport, or null for any. */
export function SportFilter({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChoiceFilter
      label={t('common.sport')}
      any={t('common.anySport')}
      icon="whistle-outline"
      options={sportOptions(t)}
      value={value}
      onChange={onChange}
    />
  );
}
