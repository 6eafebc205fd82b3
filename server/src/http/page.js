import escape from 'escape-html';
import { contained } from '#rules/text.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const showOne = (value) =>
  value instanceof Markup ? value.text : escape(contained(String(value || '')));
const show = (value) => (Array.isArray(value) ? value.map(showOne).join('') : showOne(value));

/** A template in which every value is escaped and `contained`, unless it is another such template. */
export function html(strings, ...values) {
  return new Markup(strings.reduce((text, next, index) => text + show(values[index - 1]) + next));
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
  .about { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 6; overflow: hidden }
  .brand { color: #fc0; font-size: 12px; font-weight: 700; letter-spacing: 1.2px;
    text-transform: uppercase; text-align: center; margin-bottom: 16px }
  .banner { display: block; width: 100%; aspect-ratio: 3; background: var(--deep) }
  .logo { width: 84px; height: 84px; margin-top: -62px; border: 4px solid #111; border-radius: 24px;
    background: var(--deep); color: var(--bright); display: grid; place-items: center;
    font-size: 30px; font-weight: 800 }
  img.logo { background: #111 }
  ul { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none }
  li { padding: 4px 8px; border-radius: 6px; font-size: 13px; color: #a0aab5; background: #ffffff12 }
  li:first-child { color: #fc0; background: #ffcc001a }
  a { display: grid; place-items: center; min-height: 52px; padding: 8px; border-radius: 14px; font-weight: 700;
    text-decoration: none; color: #fc0; background: #ffcc001a; border: 1px solid #ffcc004d }
  a.main { color: #000; background: #fc0; margin-top: 8px }
  a:active { opacity: .65 }
</style>`);

/** The frame of every page that the server draws itself. A style in `head` overrides the frame's. */
export const page = (t, title, head, body) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title} · ${t('terms.appName')}</title>
        ${STYLE} ${head}
      </head>
      <body>
        <main>
          <p class="brand">${t('terms.appName')}</p>
          <article>${body}</article>
        </main>
      </body>
    </html>`.text;

export const sendPage = (reply, text) => reply.type('text/html; charset=utf-8').send(text);
