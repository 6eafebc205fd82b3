import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

/** The server hides a team's own match, and its link in a group chat also reaches those yet to join. */
export function NoSuchMatch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.popTo('Tabs', { screen: 'Teams' });
  return (
    <EmptyState
      tone="neutral"
      icon="lock-outline"
      title={t('squad.hidden.title')}
      hint={t('squad.hidden.hint')}
      action={{ title: t('squad.hidden.join'), onPress }}
    />
  );
}
