import { useContext } from 'react';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useOnline } from '../../api/online';
import { Notifier } from '../../services/notifier';
import { useMarkRead } from './queries';
import { routeOf, showsSubject, tagOf } from './subjects';

/** Gives a function that opens a notice's subject and, if online, marks it as read. */
export function useOpenNotice() {
  const navigation = useContext(NavigationContainerRefContext);
  const online = useOnline();
  const markRead = useMarkRead();
  return (notice) => {
    if (online && !notice.readAt) markRead.mutate(notice.id);
    Notifier.dismiss(tagOf(notice));
    const { name, params } = routeOf(notice);
    if (showsSubject(navigation.getCurrentRoute(), notice)) navigation.navigate(name, params);
    // Navigating would reuse the screen in front if it shows another team or match.
    else navigation.dispatch(StackActions.push(name, params));
  };
}
