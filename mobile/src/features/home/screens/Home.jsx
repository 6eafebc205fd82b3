import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Section } from '../../../components/Section';
import { useNow } from '../../../utils/clock';
import { UpcomingBookings } from '../../bookings/components/UpcomingBookings';
import { UploadStatus } from '../../images/components/UploadStatus';
import { PHASES } from '../../matches/fixture';
import { AVATAR_URL } from '../../profile/queries';
import { FeaturedTournaments } from '../../tournaments/components/FeaturedTournaments';
import { Awaiting } from '../components/Awaiting';
import { HomeHeader } from '../components/HomeHeader';
import { NextMatches } from '../components/NextMatches';
import { PendingChallenges } from '../components/PendingChallenges';
import { Shortcuts } from '../components/Shortcuts';
import { useHome } from '../queries';

const UNRATED = { icon: 'star-outline', tone: 'accent' };

export function Home() {
  const now = useNow();
  const query = useHome();
  return (
    <Page header={<HomeHeader now={now} />} onRefresh={query.refetch}>
      <UploadStatus url={AVATAR_URL} />
      <Shortcuts home={query.data} now={now} />
      <QueryState query={query}>{(home) => <Sections home={home} now={now} />}</QueryState>
    </Page>
  );
}

function Sections({ home, now }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('home.nextMatches')} count={home.matches.length}>
        <NextMatches home={home} now={now} />
      </Section>
      <Awaiting
        title={t('home.awaitingScore')}
        look={PHASES.awaitingScore}
        matches={home.awaitingResult}
        now={now}
      />
      <Awaiting
        title={t('ratings.awaiting')}
        look={UNRATED}
        matches={home.awaitingRating}
        now={now}
      />
      <PendingChallenges challenges={home.challenges} now={now} />
      <UpcomingBookings bookings={home.bookings} now={now} />
      <FeaturedTournaments tournaments={home.tournaments} />
    </>
  );
}
