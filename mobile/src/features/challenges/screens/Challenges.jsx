import { useTranslation } from 'react-i18next';
import { respondingTeamId } from '#rules/challenges.js';
import { useHomeQuery } from '../../../api/home';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { PagedList } from '../../../components/PagedList';
import { Tabs } from '../../../components/Tabs';
import { useNow } from '../../../utils/clock';
import { ChallengeCard } from '../components/ChallengeCard';
import { useChallenges } from '../queries';
import { isMyTurn } from '../turn';

const BOXES = ['incoming', 'outgoing'];

const respondersBox = (challenge) =>
  respondingTeamId(challenge) === challenge.toTeamId ? 'incoming' : 'outgoing';

export function Challenges({ navigation, route }) {
  const { t } = useTranslation();
  const now = useNow();
  const box = BOXES.includes(route.params?.box) ? route.params.box : BOXES[0];
  const query = useChallenges(box);
  const home = useHomeQuery().data;
  const leads = home?.ledTeamCount > 0;
  const toAnswer = home?.challenges.filter((open) => isMyTurn(open, now)) ?? [];
  const compose = () => navigation.navigate('ChallengeComposer');
  const add = leads && (
    <IconButton accent icon="plus" label={t('challenges.new')} onPress={compose} />
  );
  return (
    <Page scroll={false} header={<Header back title={t('challenges.title')} actions={add} />}>
      <Tabs
        options={BOXES.map((value) => ({
          value,
          label: t(`challenges.${value}.title`),
          count: toAnswer.filter((challenge) => respondersBox(challenge) === value).length,
          urgent: true,
        }))}
        value={box}
        onChange={(chosen) => navigation.setParams({ box: chosen })}
      />
      <PagedList
        key={box}
        query={query}
        renderItem={(challenge) => <ChallengeCard challenge={challenge} now={now} />}
        empty={
          <EmptyState
            icon="sword-cross"
            title={t(`challenges.${box}.empty`)}
            hint={t(leads ? `challenges.${box}.emptyHint` : 'challenges.playerHint')}
            action={leads && { title: t('challenges.start'), onPress: compose }}
          />
        }
      />
    </Page>
  );
}
