import { describeRound, roundsOf } from '#rules/fixtures.js';
import { subjectPath, tournamentLink, webLink } from '#rules/links.js';
import { previewTags } from '../../../http/page-parts.js';
import { html, page } from '../../../http/page.js';
import { bracket, fixtureCard, table } from './parts.js';
import { STYLE } from './style.js';

// Anyone may see this, so it leaves out the description and how to enter, which may hold a phone number.

export function tournamentPage({ t, config: { publicUrl } }, tournament) {
  const { id, name, format, startDate, endDate, winner } = tournament;
  const dates = t('share.dates', {
    context: startDate === endDate ? 'day' : '',
    replace: { startDate, endDate },
  });
  const place = tournament.groundName ?? tournament.locationText;
  const facts = [t(`terms.sport.${tournament.sport}`), dates, place].filter(Boolean);
  const url = tournamentLink(publicUrl, id);
  const tags = previewTags(t, { title: name, description: facts.join(' · '), url });
  const rounds = roundsOf(tournament.fixtures).map(
    (fixtures, index, all) =>
      html`<h2>${describeRound(t, format, index + 1, all.length)}</h2>
        ${fixtures.map((fixture) => fixtureCard(t, fixture))}`,
  );
  const body = html`<section>
    <h1 dir="auto">${name}</h1>
    <ul>
      ${facts.map((fact) => html`<li>${fact}</li>`)}
    </ul>
    ${tournament.cancelledAt && html`<p class="won">${t('problems.tournament_cancelled')}</p>`}
    ${winner && html`<p class="won">${t('share.winner', { replace: { name: winner.name } })}</p>`}
    ${tournament.table && table(t, tournament)}
    ${format === 'knockout' && bracket(t, tournament.fixtures)}
    ${format ? rounds : html`<p>${t('share.noDraw')}</p>`}
    <a class="main" href="${webLink('', subjectPath({ kind: 'tournament', id }))}"
      >${t('share.openApp')}</a
    >
  </section>`;
  return page(t, name, [STYLE, tags], body);
}
