import { webLink } from '#rules/links.js';
import { html, page } from './page.js';

export function missingPage(t, { title, hint, appPath }) {
  const body = html`<section>
    <h1>${title}</h1>
    <p>${hint}</p>
    <a class="main" href="${webLink('', appPath)}">${t('missingPage.action')}</a>
  </section>`;
  return page(t, title, '', body);
}

const isPageVisit = ({ method, headers }) =>
  method === 'GET' && !headers.authorization && headers.accept?.startsWith('text/html');

// To a browser, which sends no token, an address of the API is as wrong as a misspelt one.
const isWrongAddress = ({ problem, statusCode }) =>
  ['not_found', 'signed_out'].includes(problem?.code) || [400, 403, 404, 414].includes(statusCode);

/** Wraps the error handler, so that a person who opens a wrong address gets a page and not JSON. */
export const withMissingPage = (handleError, { t }) =>
  function (error, request, reply) {
    if (!isPageVisit(request) || !isWrongAddress(error)) return handleError(error, request, reply);
    const words = { title: t('missingPage.title'), hint: t('missingPage.hint'), appPath: '' };
    reply
      .code(404)
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send(missingPage(t, words));
  };
