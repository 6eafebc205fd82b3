import { groupsOf } from '#rules/line-up.js';
import { html } from '../../../http/page.js';
import { icon } from './icons.js';

const nameOf = (t, { displayName }) => displayName ?? t('terms.unnamedPlayer');

/** What `?as=` holds for anyone with an account, so that the page gives away none of their ids. */
export const AS_ACCOUNT = 'account';

function nameItem(t, member, isPicking) {
  const { userId, hasAccount, state, position } = member;
  const name = html`<bdi>${nameOf(t, member)}</bdi>`;
  const label = [state === 'yes' && `${position}. `, name];
  return isPicking
    ? html`<li><a href="?as=${hasAccount ? AS_ACCOUNT : userId}">${label}</a></li>`
    : html`<li><span>${label}</span></li>`;
}

/** Who is in, waits or has not replied. While `isPicking`, each name is also how its player answers. */
export function lineUpMarkup(t, lineUp, isPicking) {
  const groups = groupsOf(lineUp);
  // Whoever looks for their name has most likely not replied.
  if (isPicking) groups.sort((a, b) => (b.group === 'none') - (a.group === 'none'));
  return groups.map(
    ({ group, members }) =>
      html`<div class="names ${group}">
        <h3>${icon(group)}${t(`answerPage.groups.${group}`, { number: members.length })}</h3>
        <ul>
          ${members.map((member) => nameItem(t, member, isPicking))}
        </ul>
      </div>`,
  );
}
