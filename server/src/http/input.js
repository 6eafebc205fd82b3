import { problem } from '#rules/problems.js';
import { isId } from '#rules/schemas/fields.js';
import { parse } from '#rules/schemas/parse.js';
import { Refusal, refuse } from '../services/refusal.js';

/** Gives `{ value }`, cleaned, or `{ error }` with each bad field's problem. */
export function validate(schema, input, wordFilter) {
  if (typeof input !== 'object' || Array.isArray(input)) {
    return { error: new Refusal(problem('bad_request')) };
  }
  const { value, problems = wordFilter?.(schema, value) } = parse(schema, input);
  return problems ? { error: new Refusal(Object.values(problems)[0], problems) } : { value };
}

/** Routes declare their input with the yup schemas in `rules/`, the ones that the forms use. */
export function addInputChecks(app, { wordFilter }) {
  app.setValidatorCompiler(
    ({ schema, httpPart }) =>
      (input) =>
        validate(schema, input ?? {}, httpPart === 'body' ? wordFilter : null),
  );

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (request, body, done) => done(null, body || {}),
  );

  // A path's `:id` or `:somethingId` that is not a UUID names nothing.
  app.addHook('preValidation', async ({ params }) => {
    for (const name in params) {
      if (name !== 'id' && !name.endsWith('Id')) continue;
      params[name] = params[name].toLowerCase();
      if (!isId(params[name])) refuse('not_found');
    }
  });
}
