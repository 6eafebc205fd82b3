import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ChallengeRow } from '../../challenges/components/ChallengeRow';

export function PendingChallenges({ challenges, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = {
    title: t('home.seeAll'),
    label: t('home.seeAllChallenges'),
    onPress: () => navigation.navigate('Challenges'),
  };
  return (
    <Section title={t('home.pendingChallenges')} count={challenges.length} action={seeAll}>
      <Card variant="rows">
        {challenges.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} now={now} />
        ))}
      </Card>
    </Section>
  );
}
