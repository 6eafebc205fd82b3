import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { formatWhen } from '../../../utils/time';
import { isMyTurn, statusBadge, turnText } from '../turn';

/** An open challenge in one line, for a "rows" `Card`. */
export function ChallengeRow({ challenge, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, label } = statusBadge(t, challenge, now);
  const turn = isMyTurn(challenge, now) ? null : turnText(t, challenge, now);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t('matches.fixture', {
        first: challenge.fromTeam.name,
        second: challenge.toTeam.name,
      })}
      subtitle={t('matches.pair', {
        first: turn ?? label,
        second: formatWhen(challenge.proposedAt, now),
      })}
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
    />
  );
}
