import { useTranslation } from 'react-i18next';
import { PolicyLinks } from '../../../components/PolicyLinks';
import { Text } from '../../../components/Text';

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
