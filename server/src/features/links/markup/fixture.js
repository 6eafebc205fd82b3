import { showsNames } from '#rules/answer-links.js';
import { verdictOf } from '#rules/line-up.js';
import { sideFields, sidesOf } from '#rules/sides.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { teamLogo } from '../../../http/page-parts.js';
import { html } from '../../../http/page.js';

// In characters. A longer title goes below the logos.
const LONG_TITLE = 40;

export function titleOf(t, match) {
  const [first, second] = sidesOf(match).map(({ team }) => team.name);
  return second ? t('answerPage.fixture', { first, second }) : first;
}

export function fixtureMarkup(t, { match, now }) {
  const { startAt, groundName, locationText } = match;
  // A typed place may be someone's home, so it goes when the names do.
  const place = groundName ?? (showsNames(match, now) && locationText);
  const title = titleOf(t, match);
  return html`<header class="${title.length > LONG_TITLE ? 'stack' : 'row'}">
      <div class="logos">${sidesOf(match).map(({ team }) => teamLogo(team))}</div>
      <h1>${title}</h1>
    </header>
    <p>
      <b>${t('answerPage.when', { startAt })}</b> · ${t(`terms.sport.${match.sport}`)}
      ${place && html`<br /><bdi>${place}</bdi>`}
    </p>`;
}

/** The meter in words: its `count`, and what that comes to. */
export function tallyOf(t, { match, link: { teamId }, yesCount }) {
  const minimum = MINIMUM_PLAYERS[match.sport];
  const verdict = verdictOf({ ...match, ...sideFields(match, teamId, { yesCount }) }, teamId);
  const say = (key) =>
    t(`answerPage.meter.${key}`, { yesCount, minimum, missing: minimum - yesCount });
  return {
    minimum,
    verdict,
    count: say(yesCount > minimum ? 'over' : 'count'),
    outlook: say(verdict),
  };
}

export function meterMarkup(t, view) {
  const { minimum, verdict, count, outlook } = tallyOf(t, view);
  const bar = (_, index) => (index < view.yesCount ? html`<i class="on"></i>` : html`<i></i>`);
  return html`<div class="${verdict}">
    <p class="row apart"><b>${count}</b> <span>${outlook}</span></p>
    <div class="bars" aria-hidden="true">${Array.from({ length: minimum }, bar)}</div>
  </div>`;
}
