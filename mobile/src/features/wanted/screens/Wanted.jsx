import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { Failure } from '../../../components/Failure';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { revealFirstError } from '../../../components/RevealingScroll';
import { useEditSheet } from '../../matches/edit/useEditSheet';
import { useListedMatches, useMatch } from '../../matches/queries';
import { POST_SHEETS } from '../../matches/wanted/PostSheets';
import { usePosts } from '../../matches/wanted/queries';
import { useMyTeams } from '../../teams/queries';
import { ManagePost } from '../components/ManagePost';
import { MyOffers } from '../components/MyOffers';
import { OfferSheet } from '../components/OfferSheet';
import { PostCard } from '../components/PostCard';
import { OFFER_LOOKS } from '../offerLooks';
import { useOfferStep } from '../queries';

/** What one match needs. Outsiders offer here, and its leaders answer them. The param `postId` goes first. */
export function Wanted({ navigation, route }) {
  const { t } = useTranslation();
  const { matchId, postId } = route.params;
  const query = usePosts(matchId);
  const ledTeams = useMyTeams().data?.filter(({ viewer }) => isLeader(viewer.role));
  // It stays true once their last post has closed, and taken the sign of it away.
  const [hasLed, setHasLed] = useState(false);
  if (!hasLed && query.data?.some((post) => post.leads)) setHasLed(true);
  const match = useMatch(hasLed ? matchId : null).data;
  const isMine = useListedMatches().some(({ id }) => id === matchId) || hasLed;
  const sheet = useEditSheet(match);
  // These two are held here, since the post or offer that they are about can go at any moment.
  const [offering, setOffering] = useState(null);
  const write = useOfferStep(matchId);
  useEffect(() => {
    if (write.error) revealFirstError();
  }, [write.error]);

  const toMatch = {
    title: t('wanted.openMatch'),
    onPress() {
      const beneath = navigation.getState().routes.at(-2);
      if (beneath?.name === 'MatchDetail' && beneath.params.matchId === matchId)
        navigation.goBack();
      else navigation.replace('MatchDetail', { matchId });
    },
  };
  const toBoard = {
    title: t('wanted.board'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover', params: { show: 'wanted' } }),
  };

  const drawPost = (post) => (
    <Fragment key={post.id}>
      <PostCard
        post={post}
        onPress={() => navigation.navigate('TeamDetail', { teamId: post.teamId })}
      />
      {post.leads && post.open ? (
        <ManagePost
          post={post}
          write={write}
          onEdit={match && (() => sheet.open(POST_SHEETS[post.kind], post.teamId))}
        />
      ) : (
        <MyOffers post={post} ledTeams={ledTeams} write={write} onOffer={setOffering} />
      )}
    </Fragment>
  );

  const hasAccepted = write.isSuccess && write.variables.step === 'accept';
  return (
    <>
      <Page header={<Header back title={t('wanted.title')} />} onRefresh={query.refetch}>
        <Failure error={write.error} onRetry={write.retry} />
        <QueryState query={query}>
          {(posts) =>
            posts.length === 0 ? (
              <EmptyState
                icon={hasAccepted ? 'handshake-outline' : 'account-search-outline'}
                title={t(hasAccepted ? 'wanted.status.accepted' : 'wanted.nothing')}
                hint={t(hasAccepted ? 'wanted.filledHint' : 'wanted.nothingHint')}
                action={isMine ? toMatch : toBoard}
              />
            ) : (
              <>
                {hasAccepted && (
                  <Callout
                    {...OFFER_LOOKS.accepted}
                    message={t('wanted.acceptedHint', { name: write.variables.name })}
                  />
                )}
                {[...posts].sort((a, b) => (b.id === postId) - (a.id === postId)).map(drawPost)}
                {posts[0].inMatch && <Button variant="secondary" {...toMatch} />}
              </>
            )
          }
        </QueryState>
      </Page>
      {offering && <OfferSheet {...offering} onClose={() => setOffering(null)} />}
      {sheet.element}
    </>
  );
}
