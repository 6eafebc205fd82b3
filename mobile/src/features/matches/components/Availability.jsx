import { useTranslation } from 'react-i18next';
import { countYes } from '#rules/ready.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useMe } from '../../profile/queries';
import { teamOf } from '../fixture';
import { Meter } from './Meter';
import { MyAnswer } from './MyAnswer';

/** Whether the user can play, and whether their team can. */
export function Availability({ match }) {
  const { t } = useTranslation();
  const me = useMe();
  const saved = match.availability.find(({ userId, state }) => userId === me.id && state);
  return (
    <Card variant="form" highlighted={!saved}>
      <Text variant="heading" level={2}>
        {t('matches.answer.question')}
      </Text>
      <MyAnswer match={match} saved={saved} />
      {match.viewer.teamIds.map((teamId) => (
        <Meter
          key={teamId}
          match={match}
          team={teamOf(match, teamId)}
          yesCount={countYes(match.availability, teamId)}
        />
      ))}
    </Card>
  );
}
