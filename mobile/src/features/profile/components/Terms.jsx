import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { PolicyLinks } from './PolicyLinks';

/** What stands above an Agree button. */
export function Terms() {
  const { t } = useTranslation();
  return (
    <>
      <Text color="secondary">{t('help.ask')}</Text>
      <PolicyLinks />
    </>
  );
}
