import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { barsAnother } from '#rules/wanted.js';
import { Badge } from '../../../components/Badge';
import { NameCard } from '../../../components/NameCard';
import { TeamLogo } from '../../../components/TeamLogo';
import { OFFER_LOOKS } from '../offerLooks';
import { PostFacts } from './PostFacts';

/** A post under its team's name. `children` are badges. */
export function PostCard({ post, onPress, children }) {
  const { t } = useTranslation();
  const { team } = post;
  return (
    <NameCard
      picture={<TeamLogo team={team} size="lg" />}
      name={team.name}
      username={team.username}
      facts={[t(`terms.sport.${post.sport}`)]}
      onPress={onPress}
    >
      <PostFacts post={post}>{children}</PostFacts>
    </NameCard>
  );
}

/** A post in a list, which says where the user stands with it and opens it. */
export function ListedPost({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = post.myOffers.find(barsAnother)?.status;
  return (
    <PostCard
      post={post}
      onPress={() => navigation.navigate('Wanted', { matchId: post.matchId, postId: post.id })}
    >
      {post.inMatch && <Badge tone="info" icon="account-check-outline" label={t('wanted.ours')} />}
      {status && <Badge {...OFFER_LOOKS[status]} label={t(`wanted.status.${status}`)} />}
    </PostCard>
  );
}
