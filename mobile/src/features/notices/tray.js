import { MAX_PAGE_SIZE } from '#rules/limits.js';
import { NOTICE_TYPES, describeNotice } from '#rules/notices.js';
import { openAccountStorage } from '../../api/storage';
import { i18n } from '../../i18n/i18n';
import { Notifier } from '../../services/notifier';
import { noteAnnounced, unannounced } from './announced';
import { tagOf } from './subjects';

export const INBOX_REQUEST = { url: '/notifications', params: { limit: MAX_PAGE_SIZE } };

// After a long silence, one more notification stands for the rest.
const MAX_AT_ONCE = 4;

const asksToPlay = ({ type, params }) =>
  type === 'match_moved'
    ? !params.placeOnly && !params.following
    : ['match_scheduled', 'reminder'].includes(type);

/** A notice as a message for the `Notifier`. */
export function messageOf(notice, accountId) {
  const { ground, tournament, team, startAt } = notice.params;
  const title = tournament ?? team ?? ground ?? i18n.t('terms.appName');
  // In words, since a button may be pressed with no network to learn the time zone from.
  const question = asksToPlay(notice) && { title, when: i18n.t('inbox.answer.when', { startAt }) };
  return {
    tag: tagOf(notice),
    title,
    body: describeNotice(i18n.t, notice),
    quiet: notice.quiet,
    asks: Boolean(question),
    data: { accountId, notice, question },
  };
}

/** Takes out of the system's tray the notices that `readInbox()` no longer holds as unread. */
export async function tidyTray(readInbox) {
  // The tray also holds chat messages and the phone's own reminders.
  const shown = (await Notifier.shown())
    .map((data) => data.notice)
    .filter((notice) => NOTICE_TYPES[notice.type]);
  if (shown.length === 0) return;
  const unread = (await readInbox()).filter(({ readAt }) => !readAt).map(tagOf);
  for (const tag of shown.map(tagOf)) if (!unread.includes(tag)) await Notifier.dismiss(tag);
}

const moreMessage = (rest, accountId) => ({
  tag: 'more',
  title: i18n.t('terms.appName'),
  body: i18n.t('inbox.more', { count: rest.length }),
  quiet: true,
  // It has no subject, so a press opens the inbox.
  data: { accountId, notice: { id: 'more', type: 'more', readAt: rest[0].createdAt } },
});

/** Brings the tray in step with the `inbox`, showing what came while nothing was listening. */
export async function showMissed(inbox, me) {
  await tidyTray(() => inbox);
  const storage = openAccountStorage(me.id);
  const missed = await unannounced(
    storage,
    inbox.filter(({ readAt }) => !readAt),
  );
  const wanted = missed.filter(({ type }) => !me.muted.includes(NOTICE_TYPES[type]?.switch));
  const rest = wanted.splice(MAX_AT_ONCE);
  if (rest.length > 0) await Notifier.onMessage(moreMessage(rest, me.id));
  for (const notice of wanted.reverse()) await Notifier.onMessage(messageOf(notice, me.id));
  // The muted too, or turning a switch back on would bring old news.
  await noteAnnounced(storage, missed);
}
