import { bracketOf } from '#rules/draws.js';
import { describeDecider, hasLeft, isScored } from '#rules/fixtures.js';
import { SIDES } from '#rules/sides.js';
import { TABLE_COLUMNS, figureOf } from '#rules/standings.js';
import { html } from '../../../http/page.js';

export function table(t, tournament) {
  const heading = (column) =>
    html`<th scope="col">
      <abbr title="${t(`terms.table.${column}`)}">${t(`terms.tableShort.${column}`)}</abbr>
    </th>`;
  const line = (row, index) =>
    html`<tr>
      <td>${index + 1}</td>
      <th scope="row" class="name">
        <bdi>${row.name}</bdi
        >${hasLeft(tournament, row) && html`<small>${t('terms.withdrawn')}</small>`}
      </th>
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
      ${tournament.table.map(line)}
    </tbody>
  </table>`;
}

const sideLines = (t, fixture) =>
  SIDES.map(
    (side) =>
      html`<div class="side ${fixture[side]?.entryId === fixture.winnerEntryId && 'won'}">
        <bdi>${fixture[side]?.name ?? t('terms.undecidedSide')}</bdi>
        <b>${isScored(fixture) && String(fixture[`${side}Score`])}</b>
      </div>`,
  );

export function fixtureCard(t, fixture) {
  const note = describeDecider(t, fixture);
  return html`<div class="fixture">
    <p>${t('share.kickOff', { startAt: fixture.startAt })}</p>
    ${sideLines(t, fixture)} ${note && html`<p>${note}</p>`}
  </div>`;
}

export function bracket(t, fixtures) {
  const place = (fixture) =>
    html`<div class="place">
      ${fixture?.round > 1 && html`<span class="fork"></span><span class="stem"></span>`}
      <div class="fixture">${fixture ? sideLines(t, fixture) : html`<p>${t('terms.bye')}</p>`}</div>
    </div>`;
  return html`<div class="bracket" role="group" aria-label="${t('terms.bracket')}" tabindex="0">
    ${bracketOf(fixtures).map((places) => html`<div class="round">${places.map(place)}</div>`)}
  </div>`;
}
