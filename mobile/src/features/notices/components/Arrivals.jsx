import { useEffect, useEffectEvent, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import { useMe } from '../../../api/me';
import { useSession } from '../../../api/session';
import { useSocketEvent } from '../../../api/socket';
import { useIsCovered } from '../../../components/layers/LayerHost';
import { Notifier } from '../../../services/notifier';
import { noteAnnounced } from '../announced';
import { noticeOf } from '../chatNotice';
import { isNewsInView } from '../newsInView';
import { tagOf } from '../subjects';
import { messageOf } from '../tray';
import { useLapsingNotices } from '../useLapsingNotices';
import { useOpenNotice } from '../useOpenNotice';
import { PopUp } from './PopUp';

/**
 * Announces each new notice and chat message: with a pop-up while the app is in front, and through the system
 * otherwise. Mount it once the navigator is ready, since a press may already be waiting.
 */
export function Arrivals() {
  const { account } = useSession();
  const accountId = account?.id;
  const me = useMe();
  const open = useOpenNotice();
  const [popped, setPopped] = useState(null);
  // Under a sheet a pop-up would time out unread, so it waits for the sheet to close.
  const covered = useIsCovered();
  const [waiting, setWaiting] = useState(false);
  if (waiting && !covered) setWaiting(false);
  useLapsingNotices();

  function announceInApp(notice) {
    Notifier.dismiss(tagOf(notice));
    if (!notice.quiet && !isNewsInView(notice)) {
      setPopped(notice);
      setWaiting(covered);
    } else {
      setPopped((shown) => (shown && tagOf(shown) === tagOf(notice) ? null : shown));
    }
  }

  function announce(notice) {
    if (notice.muted) return;
    if (focusManager.isFocused()) return announceInApp(notice);
    Notifier.onMessage(messageOf(notice, accountId));
  }

  useSocketEvent('notice:new', (notice) => {
    announce(notice);
    if (account) noteAnnounced(account.storage, [notice]);
  });
  useSocketEvent('message:new', (message) => announce(noticeOf(message, me)));

  // A press can wait behind Sign-in, where someone else may sign in.
  const onPress = useEffectEvent((data) => {
    // A reminder that version 0.1.0 scheduled has no type, and outlasts the upgrade.
    if (data.accountId === accountId) open({ type: 'kick_off_soon', ...data.notice });
  });
  useEffect(() => Notifier.onPress((data) => onPress(data)), []);

  if (!popped || waiting) return null;
  const close = () => setPopped(null);
  const openPopped = () => {
    close();
    open(popped);
  };
  return <PopUp key={popped.id} notice={popped} onOpen={openPopped} onClose={close} />;
}
