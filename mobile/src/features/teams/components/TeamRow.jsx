import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { TeamLogo } from '../../../components/TeamLogo';
import { usePlaces } from '../../places/queries';

/** Enough of a team to tell it from one with a similar name. `role` is someone's in it. */
export function TeamRow({ team, role, onPress }) {
  const { t } = useTranslation();
  const facts = [
    role && t(`terms.teamRole.${role}`),
    t('common.username', { username: team.username }),
    t(`terms.sport.${team.sport}`),
    usePlaces().nameOf(team.cityId),
  ];
  return (
    <Row
      leading={<TeamLogo team={team} />}
      title={team.name}
      subtitle={facts.filter(Boolean).join(t('teams.separator'))}
      onPress={onPress}
    />
  );
}
