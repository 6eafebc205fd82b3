import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { TeamLogo } from '../../../components/TeamLogo';

/** A team in a tournament, as a `Row`. */
export function Entrant({ team, ...props }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<TeamLogo team={team} size="sm" />}
      title={team.name}
      subtitle={t('common.username', { username: team.username })}
      {...props}
    />
  );
}
