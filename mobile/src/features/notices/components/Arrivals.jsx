import { useEffect, useEffectEvent, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeNotice } from '#rules/notices.js';
import { useMe } from '../../../api/me';
import { useSession } from '../../../api/session';
import { useSocketEvent } from '../../../api/socket';
import { useIsCovered } from '../../../components/layers/LayerHost';
import { Notifier } from '../../../services/notifier';
import { noticeOf } from '../chatNotice';
import { isNewsInView } from '../newsInView';
import { tagOf } from '../subjects';
import { useLapsingNotices } from '../useLapsingNotices';
import { useOpenNotice } from '../useOpenNotice';
import { PopUp } from './PopUp';

/**
 * Announces each new notice and chat message: with a pop-up while the app is in front, and through the system
 * otherwise. Mount it once the navigator is ready, since a press may already be waiting.
 */
export function Arrivals() {
  const { t } = useTranslation();
  const accountId = useSession().account?.id;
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
    const { ground, tournament, team } = notice.params;
    Notifier.onMessage({
      tag: tagOf(notice),
      title: tournament ?? team ?? ground ?? t('terms.appName'),
      body: describeNotice(t, notice),
      quiet: notice.quiet,
      data: { accountId, notice },
    });
  }

  useSocketEvent('notice:new', announce);
  useSocketEvent('message:new', (message) => announce(noticeOf(message, me)));

  // A press can wait behind Sign-in, where someone else may sign in.
  const onPress = useEffectEvent((data) => data.accountId === accountId && open(data.notice));
  useEffect(() => Notifier.onPress((data) => onPress(data)), []);

  if (!popped || waiting) return null;
  const close = () => setPopped(null);
  const openPopped = () => {
    close();
    open(popped);
  };
  return <PopUp key={popped.id} notice={popped} onOpen={openPopped} onClose={close} />;
}
