import { useEffectEvent, useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { sizes } from '../../theme/tokens';

const feeds = new Set();

/** Whether a list on the screen shows this notice's news where the user is looking. */
export const isNewsInView = (notice) => [...feeds].some((shows) => shows(notice));

/**
 * For a list whose newest row comes first, and which `lists(notice)`. Spread the result into the
 * list: while it is in front and at its start, such a notice needs no pop-up.
 */
export function useNewsInView(lists) {
  const navigation = useNavigation();
  const offset = useRef(0);
  const shows = useEffectEvent(
    (notice) => navigation.isFocused() && offset.current < sizes.row && lists(notice),
  );
  useEffect(() => {
    const feed = (notice) => shows(notice);
    feeds.add(feed);
    return () => feeds.delete(feed);
  }, []);
  return { onScroll: (event) => (offset.current = event.nativeEvent.contentOffset.y) };
}
