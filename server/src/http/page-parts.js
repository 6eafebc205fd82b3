import { colorsOf, initialsOf } from '#rules/team-look.js';
import { html } from './page.js';

/** What a chat app shows for a link. `url` and `image` are whole addresses, and both are optional. */
export const previewTags = (t, { title, description, url, image, isWide }) =>
  html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="${t('terms.appName')}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    ${url && html`<meta property="og:url" content="${url}" />`}
    ${image && html`<meta property="og:image" content="${image}" />`}
    <meta name="twitter:card" content="${isWide ? 'summary_large_image' : 'summary'}" />`;

/** A team's logo, or its initials in its colours. */
export function teamLogo(team) {
  if (team.logoUrl) return html`<img class="logo" src="${team.logoUrl}?size=small" alt="" />`;
  const { bright, deep } = colorsOf(team);
  return html`<div class="logo" style="--bright: ${bright}; --deep: ${deep}" aria-hidden="true">
    ${initialsOf(team) || '@'}
  </div>`;
}
