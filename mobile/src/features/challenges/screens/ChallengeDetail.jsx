import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useNow } from '../../../utils/clock';
import { ChallengeCard } from '../components/ChallengeCard';
import { useChallenge } from '../queries';

export function ChallengeDetail({ route }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useChallenge(route.params.challengeId);
  return (
    <Page header={<Header back title={t('challenges.one')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(challenge) => <ChallengeCard challenge={challenge} now={now} />}
      </QueryState>
    </Page>
  );
}
