import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { TeamLogo } from '../../../components/TeamLogo';

/**
 * A side in a tournament, as a `Row` that opens its team. One that only the organiser put there is a
 * bare name, which says that it is invited to those who were sent its username.
 */
export function Entrant({ team, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: teamId, name, username, status } = team;
  if (status === 'added') {
    const subtitle = username && t('tournaments.invitedAs', { username });
    return <Row icon="shield-outline" tone="neutral" title={name} subtitle={subtitle} {...props} />;
  }
  return (
    <Row
      leading={<TeamLogo team={team} size="sm" />}
      title={name}
      subtitle={username && t('common.username', { username })}
      onPress={() => navigation.push('TeamDetail', { teamId })}
      {...props}
    />
  );
}
