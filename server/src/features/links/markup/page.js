import { showsNames } from '#rules/answer-links.js';
import { URL_SCHEME, joinPath, matchPath, webLink } from '#rules/links.js';
import { isUpcoming } from '#rules/matches.js';
import { sideOf, teamIdsOf } from '#rules/sides.js';
import { previewTags } from '../../../http/page-parts.js';
import { html, page } from '../../../http/page.js';
import { fixtureMarkup, meterMarkup, tallyOf, titleOf } from './fixture.js';
import { note } from './icons.js';
import { lineUpMarkup } from './line-up.js';
import { questionMarkup } from './question.js';
import { STYLE } from './style.js';

const section = (...parts) => html`<section>${parts.flat()}</section>`;
const heading = (title, hint) =>
  html`<div>
    <h2>${title}</h2>
    ${hint && html`<p>${hint}</p>`}
  </div>`;

const button = (href, label, look) => html`<a class="${look}" href="${href}">${label}</a>`;
const inAppLink = (t, match, words, look) =>
  button(webLink('', matchPath(match.id)), t(`answerPage.${words}`), look);

/** Why the page takes no answer. */
function closedText(t, { match, hasEnded }) {
  const isCancelled = match.status === 'cancelled';
  if (hasEnded) return t(isCancelled ? 'answerPage.seriesCancelled' : 'answerPage.seriesEnded');
  return t(isCancelled ? 'problems.match_cancelled' : 'answerPage.closed');
}

function headOf({ t, config }, view, team) {
  const { match, now } = view;
  const { count, outlook } = tallyOf(t, view);
  const standing = isUpcoming(match, now) ? [count, outlook] : [closedText(t, view)];
  const preview = previewTags(t, {
    title: titleOf(t, match),
    description: [t('answerPage.when', { startAt: match.startAt }), ...standing].join(' · '),
    image: team.logoUrl && `${config.publicUrl}${team.logoUrl}/preview`,
  });
  return html`<meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    ${preview}`;
}

function whoPlays(t, { match, lineUp }, team) {
  const context = teamIdsOf(match).length === 1 ? 'alone' : undefined;
  const title = t('answerPage.squad', { context, team: team.name });
  return section(heading(title), lineUpMarkup(t, lineUp, false));
}

/** For someone with an account, or whose personal link is for the side that they did not pick. */
const sendToApp = (t, { link, match }) =>
  section(
    heading(
      t('answerPage.question'),
      t(link.userId ? 'answerPage.otherSide' : 'answerPage.account'),
    ),
    inAppLink(t, match, 'answerInApp', 'main'),
    button(`${URL_SCHEME}://${matchPath(match.id)}`, t('answerPage.phoneApp')),
    !link.userId && button('?as=', t('answerPage.notMe')),
  );

const joinOffer = (t, team, words) =>
  html`<p>${t(`answerPage.${words}`, { team: team.name })}</p>
    <a href="${webLink('', joinPath(team.username))}">${t('answerPage.askToJoin')}</a>`;

function otherWays(t, { link, match, reader }, team, words) {
  // The app has nothing to show someone who is only a name.
  if (reader && !reader.hasAccount) return section(joinOffer(t, team, 'wantReminders'));
  return section(inAppLink(t, match, words), !link.userId && joinOffer(t, team, 'stranger'));
}

function sectionsBelow(t, view, team) {
  const { link, match, lineUp, reader, now } = view;
  const toApp = otherWays(t, view, team, 'openInApp');
  if (!showsNames(match, now)) return [section(html`<p>${t('answerPage.expired')}</p>`), toApp];
  if (match.status === 'cancelled') return [toApp];
  if (!isUpcoming(match, now)) return [whoPlays(t, view, team), toApp];
  const toAnswer = link.userId ? toApp : otherWays(t, view, team, 'answerInApp');
  if (reader) return [section(questionMarkup(t, view)), whoPlays(t, view, team), toAnswer];
  if (link.userId || view.hasAccount) return [sendToApp(t, view), whoPlays(t, view, team)];
  const prompt = heading(t('answerPage.question'), t('answerPage.pick', { team: team.name }));
  return [section(prompt, lineUpMarkup(t, lineUp, true)), toAnswer];
}

/**
 * Draws what `openLink` gave. `reader` is the player whom it asks, `hasAccount` says that the name
 * tapped was one with an account, and `alert` is why an answer was refused.
 */
export function answerPage(context, view) {
  const { t } = context;
  const { link, match, skipped, alert, now } = view;
  const { team } = sideOf(match, link.teamId);
  const top = section(
    alert && note('no', alert, 'alert'),
    skipped.map((startAt) => note('no', t('answerPage.skipped', { startAt }))),
    fixtureMarkup(t, view),
    isUpcoming(match, now)
      ? meterMarkup(t, view)
      : note(match.status === 'cancelled' ? 'no' : 'none', closedText(t, view)),
  );
  const body = [top, ...sectionsBelow(t, view, team)];
  return page(t, titleOf(t, match), [headOf(context, view, team), STYLE], body);
}
