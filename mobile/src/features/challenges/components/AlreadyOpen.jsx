import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { useNow } from '../../../utils/clock';
import { formatWhen } from '../../../utils/time';

/** The challenge that stands in the way of a new one. The form waits beneath it, as it was left. */
export function AlreadyOpen({ challenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Callout
      tone="warning"
      title={t('problems.challenge_open')}
      message={t('challenges.alreadyOpen', {
        name: challenge.fromTeam.name,
        when: formatWhen(challenge.proposedAt, now),
      })}
      action={{
        title: t('challenges.seeOpen'),
        onPress: () => navigation.navigate('ChallengeDetail', { challengeId: challenge.id }),
      }}
    />
  );
}
