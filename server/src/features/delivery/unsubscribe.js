import { timingSafeEqual } from 'node:crypto';
import { SETTINGS_PATH, webLink } from '#rules/links.js';
import { PUBLIC } from '../../http/guards.js';
import { html, page } from '../../http/page.js';
import { refuse } from '../../services/refusal.js';
import { findUser, setSwitches } from '../users/profile.js';

const signatureOf = (keys, userId) => keys.hash(`unsubscribe ${userId}`).slice(0, 22);

/** It can only turn one person's mail off, so it never expires and nothing is stored for it. */
export const unsubscribePath = (keys, userId) =>
  `/unsubscribe/${userId}/${signatureOf(keys, userId)}`;

export const unsubscribeLink = ({ config, keys }, userId) =>
  config.publicUrl + unsubscribePath(keys, userId);

async function readerOf({ db, keys }, { userId, signature }) {
  const [given, wanted] = [signature, signatureOf(keys, userId)].map((text) => Buffer.from(text));
  const isSigned = given.length === wanted.length && timingSafeEqual(given, wanted);
  return (isSigned && (await findUser(db, userId))) || refuse('not_found');
}

// prettier-ignore
const HEAD = html`<meta name="robots" content="noindex" /><style>
  button { width: 100%; min-height: 52px; margin-top: 8px; border: 0; border-radius: 14px; font: inherit;
    font-weight: 700; color: #000; background: #fc0; cursor: pointer }
  button:active { opacity: .65 }
</style>`;

function show(t, reply, state) {
  const [title, hint, action] = ['title', 'hint', 'action'].map((key) =>
    t(`unsubscribe.${state}.${key}`),
  );
  const next =
    state === 'on'
      ? html`<form method="post">
          <button name="List-Unsubscribe" value="One-Click">${action}</button>
        </form>`
      : html`<a href="${webLink('', SETTINGS_PATH)}">${action}</a>`;
  const body = html`<section>
    <h1>${title}</h1>
    <p>${hint}</p>
    ${next}
  </section>`;
  return reply.type('text/html; charset=utf-8').send(page(t, title, HEAD, body));
}

/** RFC 8058. Scanners open every link in a mail, so only a POST changes anything, whatever its body. */
export function unsubscribeRoutes(app, context) {
  const { t, transact } = context;
  const url = '/unsubscribe/:userId/:signature';
  const options = (summary) => ({ config: PUBLIC, schema: { summary } });

  app.get(url, options('Offer to stop notice mails, as HTML'), async ({ params }, reply) => {
    const { muted } = await readerOf(context, params);
    return show(t, reply, muted.includes('email') ? 'off' : 'on');
  });

  app.post(url, options('Stop notice mails, and say so, as HTML'), async ({ params }, reply) => {
    const { id } = await readerOf(context, params);
    await transact(id, (work) => setSwitches(work, { email: false }));
    return show(t, reply, 'off');
  });
}
