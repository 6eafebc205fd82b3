import { ValidationError } from 'yup';
import { problem } from '../problems.js';

// No field takes an object, and yup would call a sent object's own `toString`.
const withoutObjects = (value, depth = 0) => {
  if (Array.isArray(value) && depth === 0) return value.map((item) => withoutObjects(item, 1));
  return typeof value === 'object' && value !== null ? {} : value;
};

/**
 * Checks untrusted input against an object schema. Gives `{ value }` with only the schema's own
 * fields, cleaned, or `{ problems }` with the first problem of each bad field.
 */
export function parse(schema, input) {
  const known = Object.keys(schema.fields)
    .filter((name) => input[name] !== undefined)
    .map((name) => [name, withoutObjects(input[name])]);
  try {
    return { value: schema.validateSync(Object.fromEntries(known), { abortEarly: false }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = {};
    for (const { path, errors } of error.inner) {
      problems[path.replace(/\[.*/, '')] ??= errors[0].code ? errors[0] : problem('invalid');
    }
    return { problems };
  }
}
