import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { useNow } from '../../../utils/clock';
import { UploadStatus } from '../../images/components/UploadStatus';
import { PHASES } from '../../matches/fixture';
import { TodayAtCourts } from '../../owner/day/TodayAtCourts';
import { AVATAR_URL } from '../../profile/queries';
import { MyInvitations } from '../../rosters/components/MyInvitations';
import { NearbyPosts } from '../../wanted/components/NearbyPosts';
import { Awaiting } from '../components/Awaiting';
import { HomeHeader } from '../components/HomeHeader';
import { LastResult } from '../components/LastResult';
import { LaterMatches } from '../components/LaterMatches';
import { NextMatch } from '../components/NextMatch';
import { OtherSections } from '../components/OtherSections';
import { ProposedMoves } from '../components/ProposedMoves';
import { Shortcuts } from '../components/Shortcuts';
import { Unagreed } from '../components/Unagreed';
import { useHome } from '../queries';

const UNRATED = { icon: 'star-outline', tone: 'accent' };

export function Home() {
  const now = useNow();
  const query = useHome();
  const isOwner = useMe().role === 'owner';
  // Anyone can send an invitation, so it must not push a player's next match down.
  const hasNoTeam = query.data?.teamCount === 0;
  return (
    <Page header={<HomeHeader now={now} />} onRefresh={query.refetch}>
      <UploadStatus url={AVATAR_URL} />
      {isOwner && <TodayAtCourts now={now} />}
      {hasData(query) && <ProposedMoves matches={query.data.matches} now={now} />}
      {hasNoTeam && <MyInvitations max={1} />}
      <QueryState query={query}>{(home) => <NextMatch home={home} now={now} />}</QueryState>
      {hasNoTeam && !isOwner && <NearbyPosts />}
      <Shortcuts home={query.data} now={now} />
      {hasData(query) && <LaterMatches matches={query.data.matches} now={now} />}
      {!hasNoTeam && <MyInvitations max={1} />}
      {hasData(query) && <Sections home={query.data} now={now} />}
    </Page>
  );
}

function Sections({ home, now }) {
  const { t } = useTranslation();
  return (
    <>
      <Unagreed matches={home.awaitingAgreement} />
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
      {!home.awaitingAgreement.some(({ id }) => id === home.lastResult?.id) && (
        <LastResult match={home.lastResult} />
      )}
      <OtherSections home={home} now={now} />
    </>
  );
}
