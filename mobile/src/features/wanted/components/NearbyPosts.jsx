import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Section } from '../../../components/Section';
import { useBoard } from '../queries';
import { ListedPost } from './PostCard';

const MOST_SHOWN = 3;

/** The next few matches in the user's district that need a player, their own sports first. */
export function NearbyPosts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cityId, sports } = useMe();
  const { data = [] } = useBoard({ kind: 'players', cityId, scope: 'district' });
  const posts = data
    .filter(({ inMatch, myOffers }) => !inMatch && myOffers[0]?.status !== 'declined')
    .sort((a, b) => sports.includes(b.sport) - sports.includes(a.sport))
    .slice(0, MOST_SHOWN);
  if (posts.length === 0) return null;
  const action = {
    title: t('wanted.seeAll'),
    label: t('wanted.seeAllLabel'),
    onPress: () => navigation.navigate('Discover', { show: 'wanted' }),
  };
  return (
    <Section title={t('wanted.nearby')} action={action}>
      {posts.map((post) => (
        <ListedPost key={post.id} post={post} />
      ))}
    </Section>
  );
}
