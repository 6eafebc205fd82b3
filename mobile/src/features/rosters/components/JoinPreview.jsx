import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { ReadMore } from '../../../components/ReadMore';

/** Under the header, what tells a player that this is the right team. `onOpen` leads to its full page. */
export function JoinPreview({ team, onOpen }) {
  const { t } = useTranslation();
  const size = t('teams.memberCount', { count: team.memberCount });
  return (
    <>
      {team.description ? <ReadMore lines={3}>{team.description}</ReadMore> : null}
      {team.captainName ? (
        <Card variant="rows">
          <Row
            leading={<Avatar name={team.captainName} size="sm" />}
            title={team.captainName}
            subtitle={[t('terms.teamRole.captain'), size].join(t('teams.separator'))}
            onPress={onOpen}
          />
        </Card>
      ) : null}
    </>
  );
}
