import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { inZone } from '#rules/time.js';
import { useMe } from '../../../api/me';
import { Avatar } from '../../../components/Avatar';
import { Header } from '../../../components/Header';
import { Tappable } from '../../../components/Tappable';
import { getZone } from '../../../utils/clock';
import { Bell } from '../../notices/components/Bell';

const partOfDay = (hour) => (hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening');

export function HomeHeader({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Header
      overline={t(`home.greeting.${partOfDay(inZone(now, getZone()).hour())}`)}
      title={me.displayName}
      actions={
        <>
          <Bell />
          <Tappable label={t('profile.settings')} onPress={() => navigation.navigate('Settings')}>
            <Avatar ring name={me.displayName} url={me.avatarUrl} />
          </Tappable>
        </>
      }
    />
  );
}
