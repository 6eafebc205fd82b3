import escape from 'escape-html';
import { URL_SCHEME, joinPath, teamLink, webLink } from '#rules/links.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** A template in which every value is escaped, unless it is another such template. */
function html(strings, ...values) {
  const show = (value) => (value instanceof Markup ? value.text : escape(value || ''));
  return new Markup(String.raw({ raw: strings }, ...values.map(show)));
}

// The app's look, from LOOK.md. The page loads no script or font, so it opens at once.
const STYLE = new Markup(`<style>
  * { box-sizing: border-box; margin: 0 }
  body { background: #000; color: #fff; font: 16px/1.45 system-ui, sans-serif; padding: 16px }
  main { max-width: 440px; margin: 6vh auto 0; overflow-wrap: anywhere }
  article { background: #111; border: 1px solid #ffffff12; border-radius: 20px; overflow: hidden }
  section { padding: 20px; display: grid; gap: 12px }
  h1 { font-size: 24px; line-height: 1.25; font-weight: 800 }
  p { color: #a0aab5; white-space: pre-line }
  .brand { color: #fc0; font-size: 12px; font-weight: 700; letter-spacing: 1.2px;
    text-transform: uppercase; text-align: center; margin-bottom: 16px }
  .banner { display: block; width: 100%; aspect-ratio: 3;
    background: repeating-linear-gradient(110deg, #2b2300 0 28px, #211b00 28px 56px) }
  .logo { width: 84px; height: 84px; margin-top: -62px; border: 4px solid #111; border-radius: 24px;
    background: #1a1a1a; color: #fc0; display: grid; place-items: center; font-size: 34px; font-weight: 800 }
  a { display: grid; place-items: center; min-height: 52px; padding: 8px; border-radius: 14px; font-weight: 700;
    text-decoration: none; color: #fc0; background: #ffcc001a; border: 1px solid #ffcc004d }
  a.main { color: #000; background: #fc0; margin-top: 8px }
  a:active { opacity: .65 }
</style>`);

const page = (t, title, head, body) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title} · ${t('terms.appName')}</title>
        ${head} ${STYLE}
      </head>
      <body>
        <main>
          <p class="brand">${t('terms.appName')}</p>
          <article>${body}</article>
        </main>
      </body>
    </html>`.text;

export function teamPage({ t, config: { publicUrl } }, team) {
  const { name, username, bannerUrl, logoUrl } = team;
  const facts = [t(`terms.sport.${team.sport}`), t(`terms.skill.${team.skill}`), team.city];
  const picture = bannerUrl ?? logoUrl;
  const head = html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="${t('terms.appName')}" />
    <meta property="og:title" content="${name}" />
    <meta property="og:description" content="${t('share.summary', { facts: facts.join(' · ') })}" />
    <meta property="og:url" content="${teamLink(publicUrl, username)}" />
    ${picture && html`<meta property="og:image" content="${publicUrl}${picture}" />`}
    <meta name="twitter:card" content="${bannerUrl ? 'summary_large_image' : 'summary'}" />`;
  const banner = bannerUrl
    ? html`<img class="banner" src="${bannerUrl}" alt="" />`
    : html`<div class="banner"></div>`;
  const logo = logoUrl
    ? html`<img class="logo" src="${logoUrl}?size=small" alt="" />`
    : html`<div class="logo" aria-hidden="true">${[...name][0].toUpperCase()}</div>`;
  const body = html`${banner}
    <section>
      ${logo}
      <h1 dir="auto">${name}</h1>
      <p>@${username} · ${facts.join(' · ')}</p>
      ${team.description && html`<p dir="auto">${team.description}</p>`}
      <a class="main" href="${webLink('', joinPath(username))}">${t('share.openWeb')}</a>
      <a href="${URL_SCHEME}://${joinPath(username)}">${t('share.openApp')}</a>
    </section>`;
  return page(t, name, head, body);
}

export function missingPage({ t }, code) {
  const body = html`<section>
    <h1>${t(`problems.${code}`)}</h1>
    <p>${t('share.askAgain')}</p>
    <a class="main" href="${webLink('', 'teams')}">${t('share.openWeb')}</a>
  </section>`;
  return page(t, t(`problems.${code}`), '', body);
}
