import { html } from '../../http/page.js';

// The app's look, from LOOK.md, as mail programs take it: tables, inline styles and solid colours.
// There is no picture or web font, so opening a mail fetches nothing.
const FONT = 'font-family:Outfit,system-ui,Roboto,Arial,sans-serif';
const BUTTON =
  'display:block;padding:15px 8px;font-size:16px;line-height:22px;font-weight:700;text-decoration:none';
const STYLES = {
  page: `padding:24px 16px;${FONT}`,
  column: 'max-width:440px;table-layout:fixed',
  brand:
    'padding-bottom:16px;color:#ffcc00;font-size:12px;font-weight:700;letter-spacing:1.2px;text-transform:uppercase',
  card: 'padding:20px;background:#111111;border:1px solid #222222;border-radius:20px',
  text: 'margin:0;color:#ffffff;font-size:18px;line-height:1.4;font-weight:700;word-break:break-word',
  detail: 'margin:8px 0 0;color:#a0aab5;font-size:15px;line-height:1.45;word-break:break-word',
  note: 'padding:4px 8px;color:#a0aab5;font-size:13px;line-height:1.45',
  unsubscribe: 'display:inline-block;padding:13px;color:#a0aab5',
};
const MAIN = { cell: 'background:#ffcc00;border-radius:14px', link: `${BUTTON};color:#000000` };
const OTHER = {
  cell: 'background:#29240f;border:1px solid #58490c;border-radius:14px',
  link: `${BUTTON};color:#ffcc00`,
};

const table = (style, rows) =>
  html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">
    ${rows}
  </table>`;

const row = (style, content, align = 'center') =>
  html`<tr>
    <td align="${align}" style="${style}">${content}</td>
  </tr>`;

function card({ text, details = [], link, action }, index) {
  const look = index === 0 ? MAIN : OTHER;
  const button = row(look.cell, html`<a href="${link}" style="${look.link}">${action}</a>`);
  const content = html`<p style="${STYLES.text}">${text}</p>
    ${details.map((detail) => html`<p style="${STYLES.detail}">${detail}</p>`)}
    ${table('', [row('height:16px'), button])}`;
  return html`${row(STYLES.card, content, 'left')}${row('height:12px')}`;
}

/** The HTML part of a notice mail: a card for each item, then the small print. */
export function mailMarkup(t, { subject, items, notes, unsubscribeUrl }) {
  const leave = html`<a href="${unsubscribeUrl}" style="${STYLES.unsubscribe}"
    >${t('mail.unsubscribe')}</a
  >`;
  const column = table(STYLES.column, [
    row(STYLES.brand, t('terms.appName')),
    ...items.map(card),
    ...[...notes, leave].map((note) => row(STYLES.note, note)),
  ]);
  const { text } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;background:#000000">
        ${table('background:#000000', row(STYLES.page, column))}
      </body>
    </html>`;
  return text;
}
