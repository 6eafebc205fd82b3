import { useTranslation } from 'react-i18next';
import { ANSWERS } from '#rules/ready.js';
import { isLeader } from '#rules/roster.js';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Tabs } from '../../../components/Tabs';
import { Text } from '../../../components/Text';
import { useMe } from '../../profile/queries';
import { ANSWER_LOOKS, sidesOf } from '../fixture';

const ORDER = [...ANSWERS, null];
const CENTRED = { alignSelf: 'center' };

/** Both squads, one at a time, with those who can play first. */
export function Squads({ match, teamId, onChangeTeam }) {
  const { t } = useTranslation();
  const squad = ORDER.flatMap((state) =>
    match.availability.filter((member) => member.teamId === teamId && member.state === state),
  );
  return (
    <Section title={t('matches.squads.title')}>
      <Tabs
        even
        options={sidesOf(match).map(({ team }) => ({ value: team.id, label: team.name }))}
        value={teamId}
        onChange={onChangeTeam}
      />
      {squad.length > 0 ? (
        <Card variant="rows">
          {squad.map((member) => (
            <SquadMember key={member.userId} member={member} />
          ))}
        </Card>
      ) : (
        <Text color="secondary" center>
          {t('matches.squads.empty')}
        </Text>
      )}
    </Section>
  );
}

function SquadMember({ member }) {
  const { t } = useTranslation();
  const me = useMe();
  const { displayName: name, role } = member;
  const state = member.state ?? 'none';
  return (
    <Row
      leading={<Avatar name={name} url={member.avatarUrl} size="sm" />}
      title={member.userId === me.id ? t('matches.squads.you', { name }) : name}
      subtitle={isLeader(role) && t(`terms.teamRole.${role}`)}
      trailing={
        <Badge {...ANSWER_LOOKS[state]} label={t(`terms.answer.${state}`)} style={CENTRED} />
      }
    />
  );
}
