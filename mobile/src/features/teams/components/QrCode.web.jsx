import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme/tokens';

/** The phone's component, fetched when it is first shown: its library is too big for every load. */
export function QrCode({ value }) {
  const { t } = useTranslation();
  const [{ Code, failed }, setLoaded] = useState({});
  useEffect(() => {
    import('./QrCode.jsx').then(
      (module) => setLoaded({ Code: module.QrCode }),
      () => setLoaded({ failed: true }),
    );
  }, []);
  if (Code) return <Code value={value} />;
  if (!failed) return <ActivityIndicator aria-hidden color={colors.onAccent} />;
  return (
    <Text color="onAccent" center>
      {t('teams.invite.qrFailed')}
    </Text>
  );
}
