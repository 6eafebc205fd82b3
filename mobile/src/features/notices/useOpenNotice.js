import { useContext } from 'react';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { Notifier } from '../../services/notifier';
import { useMarkRead } from './queries';
import { routeOf, showsSubject, tagOf } from './subjects';

/** Gives a function that marks a notice as read and opens its subject. */
export function useOpenNotice() {
  const navigation = useContext(NavigationContainerRefContext);
  const markRead = useMarkRead();
  return (notice) => {
    if (!notice.readAt) markRead.mutate(notice.id);
    Notifier.dismiss(tagOf(notice));
    const { name, params } = routeOf(notice);
    if (showsSubject(navigation.getCurrentRoute(), notice)) navigation.navigate(name, params);
    // Navigating would reuse the screen in front if it shows another team or match.
    else navigation.dispatch(StackActions.push(name, params));
  };
}
