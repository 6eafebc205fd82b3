import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import yupToJsonSchema from '@sodaru/yup-to-json-schema';
import { PUBLIC } from './guards.js';
import { errorShape } from './shapes.js';

const { version, description } = createRequire(import.meta.url)('../../../package.json');

function describeInput(schema) {
  const json = yupToJsonSchema.convertSchema(schema);
  // Object defaults are yup's own bookkeeping, and `meta` holds what our checks enforce.
  delete json.default;
  for (const [name, field] of Object.entries(schema.fields)) {
    Object.assign(json.properties[name], field.meta());
  }
  return json;
}

function transform({ schema = { hide: true }, url, route }) {
  const described = { ...schema, response: { ...schema.response, default: errorShape } };
  for (const part of ['body', 'querystring', 'params']) {
    if (schema[part]) described[part] = describeInput(schema[part]);
  }
  if (route.config?.access === 'public') described.security = [];
  return { schema: described, url };
}

/** Serves the API's description, generated from the routes' own schemas. */
export async function addOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sports Team Booking', version, description },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform,
  });
  app.get('/openapi.json', { config: PUBLIC }, async () => app.swagger());
}
