import { describeDecider, describeRound, isScored, roundsOf } from '#rules/fixtures.js';
import { subjectPath, tournamentLink, webLink } from '#rules/links.js';
import { SIDES } from '#rules/sides.js';
import { TABLE_COLUMNS, figureOf } from '#rules/standings.js';
import { previewTags } from '../../http/page-parts.js';
import { html, page } from '../../http/page.js';

// Anyone may see this, so it leaves out the description and how to enter, which may hold a phone number.

// prettier-ignore
const STYLE = html`<style>
  section { padding: 16px 12px }
  h2 { color: #fc0; font-size: 13px; letter-spacing: 1px; text-transform: uppercase; margin-top: 8px }
  table { width: 100%; border-collapse: collapse; font-size: 14px; font-variant-numeric: tabular-nums }
  th, td { padding: 8px 3px; text-align: center; border-top: 1px solid #ffffff12; white-space: nowrap }
  thead th { color: #a0aab5; font-size: 12px; border: 0 }
  th.name { width: 100%; text-align: start; white-space: normal }
  td:last-child, .won { color: #fc0; font-weight: 700 }
  abbr { text-decoration: none }
  .fixture { padding: 10px 12px; border-radius: 12px; background: #ffffff0d }
  .fixture p { font-size: 13px }
  .side { display: flex; justify-content: space-between; gap: 12px }
  .side b { flex: none }
</style>`;

function table(t, rows) {
  const heading = (column) =>
    html`<th scope="col">
      <abbr title="${t(`terms.table.${column}`)}">${t(`terms.tableShort.${column}`)}</abbr>
    </th>`;
  const line = (row, index) =>
    html`<tr>
      <td>${index + 1}</td>
      <th scope="row" class="name"><bdi>${row.name}</bdi></th>
      ${TABLE_COLUMNS.map((column) => html`<td>${figureOf(row, column)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th scope="col" colspan="2" class="name">${t('terms.table.side')}</th>
        ${TABLE_COLUMNS.map(heading)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(line)}
    </tbody>
  </table>`;
}

function fixtureCard(t, fixture) {
  const winner = [fixture.home, fixture.away].find(
    (each) => each?.entryId === fixture.winnerEntryId,
  );
  const line = (side) =>
    html`<div class="side ${fixture[side] === winner && 'won'}">
      <bdi>${fixture[side]?.name ?? t('terms.undecidedSide')}</bdi>
      <b>${isScored(fixture) && String(fixture[`${side}Score`])}</b>
    </div>`;
  const note = describeDecider(t, fixture);
  return html`<div class="fixture">
    <p>${t('share.kickOff', { startAt: fixture.startAt })}</p>
    ${SIDES.map(line)} ${note && html`<p>${note}</p>`}
  </div>`;
}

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
    ${tournament.table && table(t, tournament.table)}
    ${format ? rounds : html`<p>${t('share.noDraw')}</p>`}
    <a class="main" href="${webLink('', subjectPath({ kind: 'tournament', id }))}"
      >${t('share.openApp')}</a
    >
  </section>`;
  return page(t, name, [STYLE, tags], body);
}
