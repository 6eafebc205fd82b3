import { POLICY_PATHS } from '#rules/links.js';
import { html, page } from '../../http/page.js';

// prettier-ignore
const STYLE = html`<style>
  h2 { font-size: 17px; margin-top: 12px }
  form, nav { display: grid; gap: 12px }
  label, strong { color: #fff; font-weight: 700 }
  input, button { width: 100%; min-height: 52px; padding: 8px 14px; border-radius: 14px; font: inherit }
  input { color: #fff; background: #000; border: 1px solid #a0aab5 }
  button { border: 0; color: #000; background: #fc0; font-weight: 700; cursor: pointer }
  button:active { opacity: .65 }
  button.danger, [role=alert] { color: #ff8a80; background: #f4433626 }
  [role=alert] { padding: 12px 14px; border-radius: 14px }
  footer { border-top: 1px solid #ffffff12 }
  footer nav { display: flex; flex-wrap: wrap; gap: 0 20px }
  footer a { min-height: 44px; padding: 0; justify-content: start; border: 0; background: none }
</style>`;

/** A page that ends with the operator's contact and the way to the other two. */
export function policyPage({ t, config: { operatorEmail } }, title, content) {
  const links = Object.entries(POLICY_PATHS).map(
    ([name, path]) => html`<a href="${path}">${t(`policies.${name}.title`)}</a>`,
  );
  const contact =
    operatorEmail &&
    html`<p>${t('policies.contact')}<a href="mailto:${operatorEmail}">${operatorEmail}</a></p>`;
  const body = html`<section>
      <h1>${title}</h1>
      ${content}
    </section>
    <footer>
      <section>
        ${contact}
        <nav>${links}</nav>
      </section>
    </footer>`;
  return page(t, title, STYLE, body);
}
