import { useEffect, useEffectEvent } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Strip } from '../../../components/Strip';
import { KIND_ICONS, needsText } from './looks';
import { POST_SHEETS } from './PostSheets';
import { useOpenPostsOf } from './queries';

/** A leader's way to their side's posts and offers. New match's "Find one" arrives as the param `find`. */
export function OpenPosts({ match, teamId, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { find } = useRoute().params;
  const startPost = useEffectEvent(() => {
    navigation.setParams({ find: undefined });
    onOpen(POST_SHEETS.opponent, teamId);
  });
  useEffect(() => {
    if (find === 'opponent') startPost();
  }, [find]);

  return useOpenPostsOf(match.id, teamId).map((post) => (
    <Strip
      key={post.id}
      icon={KIND_ICONS[post.kind]}
      title={t('wanted.strip', { needs: needsText(t, post), count: post.offers.length })}
      onPress={() => navigation.navigate('Wanted', { matchId: match.id, postId: post.id })}
    />
  ));
}
