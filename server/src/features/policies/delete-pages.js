import { SIGN_IN } from '#rules/limits.js';
import { POLICY_PATHS, webLink } from '#rules/links.js';
import { MINUTE } from '#rules/time.js';
import { html } from '../../http/page.js';
import { policyPage } from './frame.js';

const START = POLICY_PATHS.deleteAccount;
export const STEPS = { start: START, review: `${START}/review`, confirm: `${START}/confirm` };

const hidden = (fields) =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

const errorLine = (error) => error && html`<p id="error" role="alert">${error}</p>`;

/** The steps of deleting an account with no app. They are plain forms, with no script or cookie. */
export function createDeletePages(context) {
  const { t, senders } = context;
  const say = (key, params) => t(`policies.deleteAccount.${key}`, params);
  const frame = (title, content) => policyPage(context, say(title), content);
  const effect = (name, text) => html`<p><strong dir="auto">${name}</strong><br />${text}</p>`;

  const askContact = ({ contact, error } = {}) =>
    frame(
      'title',
      html`<p>${say('intro')}</p>
        <p>${say('erased')}</p>
        <form method="post" action="${STEPS.start}">
          <label for="contact">${say('contact')}</label>
          <input
            id="contact"
            name="contact"
            value="${contact}"
            required
            inputmode="email"
            autocomplete="username"
            autocapitalize="none"
            spellcheck="false"
            aria-describedby="error"
          />
          ${errorLine(error)}
          <button>${say('send')}</button>
        </form>`,
    );

  function askCode({ contact, error }) {
    const where = senders.email || senders.sms ? 'sent' : 'printed';
    return frame(
      'codeTitle',
      html`<p>${say(where, { contact, minutes: SIGN_IN.codeLifetime / MINUTE })}</p>
        <form method="post" action="${STEPS.review}">
          ${hidden({ contact })}
          <label for="code">${say('code')}</label>
          <input
            id="code"
            name="code"
            required
            inputmode="numeric"
            autocomplete="one-time-code"
            aria-describedby="error"
          />
          ${errorLine(error)}
          <button>${say('next')}</button>
        </form>
        <a href="${STEPS.start}">${say('again')}</a>`,
    );
  }

  function review({ contact, code, accountId }, preview) {
    const {
      teams,
      grounds,
      tournaments,
      places,
      placeCount,
      bookingCount,
      groundBookingCount,
      consequences,
    } = preview;
    return frame(
      'question',
      html`${effect(contact, say('erased'))}
        ${teams.map((team) => effect(team.name, say(team.outcome, { heir: team.heirName })))}
        ${grounds.map(({ name }) => effect(name, say('groundCloses')))}
        ${tournaments.map(({ name }) => effect(name, say('calledOff')))}
        ${placeCount > 0 && effect(places.join('; '), say('places', { count: placeCount }))}
        ${bookingCount > 0 && effect(say('yourBookings'), say('bookings', { count: bookingCount }))}
        ${groundBookingCount > 0 && effect(say('yourCustomers'), say('groundBookings', { count: groundBookingCount }))}
        <p><strong>${say('final')}</strong></p>
        <form method="post" action="${STEPS.confirm}">
          ${hidden({ contact, code, accountId, shown: consequences })}
          ${errorLine(preview.changed && say('changed'))}
          <button class="danger">${say('confirm')}</button>
        </form>
        <a href="${webLink('', '')}">${say('keep')}</a>`,
    );
  }

  const noAccount = ({ contact }) =>
    frame(
      'noneTitle',
      html`<p>${say('none', { contact })}</p>
        <a href="${STEPS.start}">${say('other')}</a>`,
    );

  const done = () => frame('doneTitle', html`<p>${say('done')}</p>`);

  return { askContact, askCode, review, noAccount, done };
}
