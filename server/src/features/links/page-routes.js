import { whyNotAnswerFor } from '#rules/answer-links.js';
import { answerLink } from '#rules/links.js';
import { problem } from '#rules/problems.js';
import { linkAnswerSchema } from '#rules/schemas/links.js';
import { describeError, statusOf } from '../../http/errors.js';
import { PUBLIC } from '../../http/guards.js';
import { missingPage } from '../../http/missing-page.js';
import { sendPage } from '../../http/page.js';
import { Refusal } from '../../services/refusal.js';
import { answerByLink } from './actions.js';
import { AS_ACCOUNT } from './markup/line-up.js';
import { answerPage } from './markup/page.js';
import { openLink, requireLink } from './open.js';
import { recall, remember } from './remember.js';

// Of RATE_LIMIT. A page is one request, where a screen of the app is several.
const SHARE_OF_RATE_LIMIT = 1 / 5;

/** The page behind a link. Mail scanners and chat previews fetch it, so only a POST changes anything. */
export function addPageRoutes(app, context) {
  const { db, clock, config, t, transact } = context;

  async function draw(request, { as, alert }) {
    const view = await openLink(db, request.params.token, clock.now());
    const { link, lineUp } = view;
    const readerId = link.userId ?? as ?? recall(request, link);
    const member = lineUp.find(({ userId }) => userId === readerId);
    const reader = whyNotAnswerFor(link, member) ? null : member;
    return answerPage(context, { ...view, reader, alert, hasAccount: as === AS_ACCOUNT });
  }

  const sendWords = (reply, key, hint = t(`answerPage.${key}.hint`)) =>
    sendPage(reply, missingPage(t, { title: t(`answerPage.${key}.title`), hint, appPath: '' }));

  function sendFailure(reply, { code, message }) {
    reply.code(statusOf(code));
    return code === 'not_found' ? sendWords(reply, 'gone') : sendWords(reply, 'failed', message);
  }

  /** A refused answer gets the page as it now stands, with the reason on top. */
  async function errorHandler(error, request, reply) {
    const failure = describeError(error, context);
    const { code, message } = failure;
    if (request.method !== 'POST' || code === 'rate_limited') return sendFailure(reply, failure);
    const alert = t('answerPage.notSaved', { reason: message });
    return draw(request, { as: request.body?.userId, alert }).then(
      (text) => sendPage(reply.code(statusOf(code)), text),
      (second) => sendFailure(reply, describeError(second, context)),
    );
  }

  const max = Math.ceil(config.rateLimit * SHARE_OF_RATE_LIMIT);
  const limit = app.rateLimit({
    max,
    errorResponseBuilder: () => new Refusal(problem('rate_limited', { max })),
  });
  const unlisted = async (request, reply) => void reply.header('x-robots-tag', 'noindex, nofollow');
  const options = (schema) => ({
    config: { ...PUBLIC, rateLimit: false },
    onRequest: [unlisted, limit],
    errorHandler,
    schema,
  });

  // A link may also gain a slash, and anything after it.
  for (const url of ['/m/:token', '/m/:token/*']) {
    app.get(url, options({ summary: 'A match’s answer page, as HTML' }), async (request, reply) =>
      sendPage(reply, await draw(request, { as: request.query.as })),
    );
  }

  app.post(
    '/m/:token',
    options({ summary: 'Answer from that page', body: linkAnswerSchema }),
    async ({ params, body }, reply) => {
      const link = await requireLink(db, params.token);
      const outcome = await transact(link.userId, (work) => answerByLink(work, link, body));
      // Their link has ended with their place.
      if (outcome === 'unseated') return sendWords(reply, 'droppedOut');
      if (!link.userId) remember(reply, link, body.userId, config);
      return reply.redirect(answerLink('', link.token), 303);
    },
  );
}
