import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { awaitsMyAnswer } from '#rules/moves.js';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { teamOf } from '../../matches/fixture';

/** The proposals to move a match that wait for this leader's answer. */
export function ProposedMoves({ matches, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = matches.filter((match) => awaitsMyAnswer(match, now));
  if (waiting.length === 0) return null;
  return (
    <Card variant="rows" highlighted>
      {waiting.map((match) => {
        const { startAt, byTeamId } = match.move;
        return (
          <Row
            key={match.id}
            icon="calendar-question"
            tone="warning"
            title={t('moves.home.title', { team: teamOf(match, byTeamId).name })}
            subtitle={t(startAt === match.startAt ? 'moves.home.place' : 'moves.home.time', {
              startAt,
            })}
            onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
          />
        );
      })}
    </Card>
  );
}
