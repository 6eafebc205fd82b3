import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Waiting } from './Waiting';

/** A visitor's way into a team, and then where their request stands. */
export function JoinButton({ team, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (team.viewer.status === 'active') return null;
  if (team.viewer.status) return <Waiting team={team} title={t('joining.pending')} />;
  return (
    <Button
      write
      variant={variant}
      icon="account-plus"
      title={t('joining.title')}
      onPress={() => navigation.navigate('JoinTeam', { username: team.username })}
    />
  );
}
