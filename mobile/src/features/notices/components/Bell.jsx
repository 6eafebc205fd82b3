import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useUnreadCount } from '../queries';

export function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={t('inbox.title')}
      count={useUnreadCount()}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
