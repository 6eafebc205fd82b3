import { answerLink } from '#rules/links.js';
import { ANSWERS, costsReady } from '#rules/ready.js';
import { waitsBehind } from '#rules/squads.js';
import { html } from '../../../http/page.js';
import { icon, note } from './icons.js';

/** What the reader should know before they tap. */
function hintsFor(t, { match, link, reader, yesCount, maxPlayers }) {
  const saidYes = reader.state === 'yes';
  return [
    saidYes && costsReady({ match, teamId: link.teamId, yesCount }) && t('answerPage.costsReady'),
    !saidYes && waitsBehind(yesCount, maxPlayers) && t('answerPage.full', { maxPlayers }),
    reader.standIn && t('answerPage.standIn'),
    link.userId && t('answerPage.personal'),
  ].filter(Boolean);
}

/** "Can you play?", for a reader whom the link may answer for. */
export function questionMarkup(t, view) {
  const { match, link, reader } = view;
  const { displayName: name, group, position, earlierState } = reader;
  const moved = earlierState && t('answerPage.moved', { state: t(`terms.answer.${earlierState}`) });
  const button = (state) =>
    html`<button
      class="${state}"
      name="state"
      value="${state}"
      aria-pressed="${String(state === reader.state)}"
    >
      ${icon(state)}${t(`terms.answer.${state}`)}
    </button>`;
  return html`<div class="row apart">
      <h2>${t('answerPage.questionFor', { name })}</h2>
      ${!link.userId && html`<a class="quiet" href="?as=">${t('answerPage.notMe')}</a>`}
    </div>
    ${moved && note('waiting', moved)}
    <form method="post" action="${answerLink('', link.token)}">
      ${!link.userId && html`<input type="hidden" name="userId" value="${reader.userId}" />`}
      <input type="hidden" name="matchId" value="${match.id}" />
      <input type="hidden" name="startAt" value="${match.startAt}" />
      ${ANSWERS.map(button)}
    </form>
    ${reader.state && note(group, t(`answerPage.standing.${group}`, { position }), 'status')}
    ${hintsFor(t, view).map((hint) => html`<p>${hint}</p>`)}`;
}
