import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Callout } from '../../components/Callout';

/** `open(url)` hands an address to the system, and `failure` says so if no app took it. */
export function useOpenAddress() {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  return {
    open: (url) =>
      Linking.openURL(url).then(
        () => setFailed(false),
        () => setFailed(true),
      ),
    failure: failed && <Callout tone="error" message={t('calendar.notOpened')} />,
  };
}
