import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useNow } from '../../../utils/clock';
import { UpcomingBookings } from '../../bookings/components/UpcomingBookings';
import { UploadStatus } from '../../images/components/UploadStatus';
import { AVATAR_URL } from '../../profile/queries';
import { FeaturedTournaments } from '../../tournaments/components/FeaturedTournaments';
import { AwaitingScore } from '../components/AwaitingScore';
import { HomeHeader } from '../components/HomeHeader';
import { NextMatches } from '../components/NextMatches';
import { PendingChallenges } from '../components/PendingChallenges';
import { Shortcuts } from '../components/Shortcuts';
import { useHome } from '../queries';

export function Home() {
  const now = useNow();
  const query = useHome();
  return (
    <Page header={<HomeHeader now={now} />} onRefresh={query.refetch}>
      <UploadStatus url={AVATAR_URL} />
      <Shortcuts home={query.data} now={now} />
      <QueryState query={query}>
        {(home) => (
          <>
            <NextMatches home={home} now={now} />
            <AwaitingScore matches={home.awaitingResult} now={now} />
            <PendingChallenges challenges={home.challenges} now={now} />
            <UpcomingBookings bookings={home.bookings} now={now} />
            <FeaturedTournaments tournaments={home.tournaments} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
