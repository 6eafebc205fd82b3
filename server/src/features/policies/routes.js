import { POLICY_PATHS } from '#rules/links.js';
import { PUBLIC } from '../../http/guards.js';
import { sendPage } from '../../http/page.js';
import { withForms } from '../../http/forms.js';
import { createDeletePages } from './delete-pages.js';
import { addDeleteRoutes } from './delete-routes.js';
import { documentPage } from './documents.js';

/** The pages that the app stores ask for. Anyone may open them. */
export async function policyRoutes(app, context) {
  const pages = {
    terms: documentPage(context, 'terms'),
    privacy: documentPage(context, 'privacy'),
    deleteAccount: createDeletePages(context).askContact(),
  };
  for (const [name, text] of Object.entries(pages)) {
    const schema = { summary: `${context.t(`policies.${name}.title`)}, as HTML` };
    app.get(POLICY_PATHS[name], { config: PUBLIC, schema }, (request, reply) =>
      sendPage(reply, text),
    );
  }
  await withForms(app, (scope) => addDeleteRoutes(scope, context));
}
