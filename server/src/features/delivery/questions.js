import { personalLink } from '../links/store.js';
import { fixtures } from '../matches/fixtures.js';

/**
 * What goes with a notice that asks for an answer: the reader's `link`, its `action`, and the
 * `details` that someone who never opens the app would otherwise miss.
 */
export async function questionOf(context, notice, channel) {
  const { db, t } = context;
  const { matchId, userId, params } = notice;
  const match = await fixtures(db).where('matches.id', matchId).first();
  const answer = await db('availability').where({ matchId, userId }).first();
  const place = match.groundName ?? match.locationText;
  // An SMS has room for the place only when that is the news.
  const showsPlace = place && (channel === 'email' || params.placeOnly);
  const lapsed = !params.placeOnly && !answer?.state && answer?.earlierState;
  return {
    link: await personalLink(context, notice),
    action: t(answer?.state ? 'mail.review' : 'mail.answer'),
    details: [
      showsPlace && t('mail.place', { context: channel, place }),
      lapsed && t('mail.answerAgain', { context: channel, state: t(`terms.answer.${lapsed}`) }),
    ].filter(Boolean),
  };
}
