// Shorthand for response schemas. A field that a route's schema does not name is never sent.

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const anyObject = { type: 'object', additionalProperties: true };

export const nullable = (schema) => ({ ...schema, nullable: true });
export const maybeString = nullable(string);
export const maybeInteger = nullable(integer);

export const shape = (properties) => ({ type: 'object', properties });
export const extend = (base, properties) => shape({ ...base.properties, ...properties });
export const arrayOf = (items) => ({ type: 'array', items });
export const listOf = (item) => shape({ items: arrayOf(item), nextCursor: maybeString });

export const noContent = { 204: { type: 'null', description: 'Done' } };

export const errorShape = shape({
  code: string,
  message: string,
  params: anyObject,
  fields: { type: 'object', additionalProperties: string },
});
