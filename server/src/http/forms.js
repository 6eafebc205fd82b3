const FORM = 'application/x-www-form-urlencoded';

/** Adds routes that take an HTML form. The API's own do not, so no other site can post to them. */
export const withForms = (app, addRoutes) =>
  app.register(async (scope) => {
    scope.removeContentTypeParser(FORM);
    scope.addContentTypeParser(FORM, { parseAs: 'string' }, (request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    addRoutes(scope);
  });
