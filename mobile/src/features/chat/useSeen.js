import { useEffect, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useConnected } from '../../api/socket';
import { Notifier } from '../../services/notifier';
import { topicOf } from '../notices/chatNotice';
import { useMarkSeen } from './queries';

const watchApp = (listener) => focusManager.subscribe(listener);

/** Marks the conversation read up to `seq`, but only while the user can see it. */
export function useSeen({ id, lastSeq, unreadCount }, seq) {
  const { mutate } = useMarkSeen(id);
  const appInFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  const inFront = useIsFocused();
  const connected = useConnected();
  const due = appInFront && inFront && connected && seq > lastSeq - unreadCount;
  useEffect(() => {
    if (!due) return;
    mutate(seq);
    Notifier.dismiss(topicOf(id));
  }, [mutate, id, seq, due]);
}
