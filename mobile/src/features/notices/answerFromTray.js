import { errorText, isRetryable } from '../../api/errors';
import { readStoredSession } from '../../api/storedSession';
import { i18n } from '../../i18n/i18n';
import { Notifier } from '../../services/notifier';
import { tagOf } from './subjects';

/** Gives what came of it, as a key of `inbox.answer`. */
async function sendAnswer(state, { accountId, notice }) {
  const session = await readStoredSession();
  if (session?.accountId !== accountId) return 'signedOut';
  const { myAnswer } = await session.request({
    method: 'put',
    url: `/matches/${notice.matchId}/availability`,
    // The server refuses it if this is no longer the match's time.
    data: { state, teamId: notice.teamId, startAt: notice.params.startAt },
  });
  Promise.allSettled([
    session.request({ method: 'post', url: `/notifications/${notice.id}/read` }),
  ]);
  return myAnswer?.waiting ? 'waiting' : 'saved';
}

/** Sends the Yes or No pressed on a notification, and puts what came of it in the tray. */
export async function answerFromTray(state, data) {
  const { accountId, notice, question } = data;
  const { title, when } = question;
  const tag = `answered ${notice.matchId}`;
  const words = (key, reason) =>
    i18n.t(`inbox.answer.${key}`, { answer: i18n.t(`terms.answer.${state}`), when, reason });
  const outcome = {
    id: tag,
    type: 'answer_sent',
    matchId: notice.matchId,
    readAt: notice.createdAt,
  };
  const report = (key, reason) =>
    Notifier.onMessage({
      tag,
      title,
      body: words(key, reason),
      quiet: key === 'sending' || key === 'saved',
      data: { accountId, notice: outcome },
    });

  // If the system stops the app halfway, this is what stays.
  await Promise.allSettled([report('sending'), Notifier.dismiss(tagOf(notice))]);
  try {
    await report(await sendAnswer(state, data));
  } catch (error) {
    if (!isRetryable(error)) return report('refused', errorText(error));
    // Nothing is sent later unasked, so the question comes back with its buttons.
    await Notifier.onMessage({
      tag: tagOf(notice),
      title,
      body: words('notSent'),
      asks: true,
      data,
    });
    await Notifier.dismiss(tag);
  }
}
