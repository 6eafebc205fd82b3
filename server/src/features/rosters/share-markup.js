import { URL_SCHEME, joinPath, teamLink, webLink } from '#rules/links.js';
import { CANVAS, MOTIFS, STRIPES } from '#rules/motifs.js';
import { colorsOf } from '#rules/team-look.js';
import { previewTags, teamLogo } from '../../http/page-parts.js';
import { html, page } from '../../http/page.js';
import { withSingleBlankLines } from '#rules/text.js';

const drawnBanner = (sport) =>
  html`<svg class="banner" viewBox="0 0 ${CANVAS.width} ${CANVAS.height}" aria-hidden="true">
    <path d="${STRIPES}" fill="var(--bright)" opacity=".06" />
    <path
      d="${MOTIFS[sport]}"
      fill="none"
      stroke="var(--bright)"
      stroke-width="${CANVAS.line}"
      opacity=".55"
    />
  </svg>`;

export function teamPage({ t, config: { publicUrl } }, team) {
  const { name, username, bannerUrl, logoUrl } = team;
  const facts = [t(`terms.sport.${team.sport}`), t(`terms.skill.${team.skill}`), team.city];
  const picture = bannerUrl ?? (logoUrl && `${logoUrl}/preview`);
  const head = previewTags(t, {
    title: name,
    description: t('share.summary', { facts: facts.join(' · ') }),
    url: teamLink(publicUrl, username),
    image: picture && publicUrl + picture,
    isWide: Boolean(bannerUrl),
  });
  const banner = bannerUrl
    ? html`<img class="banner" src="${bannerUrl}" alt="" />`
    : drawnBanner(team.sport);
  const { bright, deep } = colorsOf(team);
  const body = html`<div style="--bright: ${bright}; --deep: ${deep}">
    ${banner}
    <section>
      ${teamLogo(team)}
      <header>
        <h1 dir="auto">${name}</h1>
        <p>@${username}</p>
      </header>
      <ul>
        ${facts.map((fact) => html`<li>${fact}</li>`)}
      </ul>
      ${team.description && html`<p class="about" dir="auto">${withSingleBlankLines(team.description)}</p>`}
      <a class="main" href="${webLink('', joinPath(username))}">${t('share.openWeb')}</a>
      <a href="${URL_SCHEME}://${joinPath(username)}">${t('share.openApp')}</a>
    </section>
  </div>`;
  return page(t, name, head, body);
}
