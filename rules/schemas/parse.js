import { ValidationError } from 'yup';
import { problem } from '../problems.js';

/** Keeps only what the schema has a place for, since yup would call a sent object's own `toString`. */
function declaredPart(schema, value) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    return schema.innerType ? value.map((item) => declaredPart(schema.innerType, item)) : [];
  }
  const known = Object.entries(schema.fields ?? {})
    .filter(([name]) => value[name] !== undefined)
    .map(([name, field]) => [name, declaredPart(field, value[name])]);
  return Object.fromEntries(known);
}

/**
 * Checks untrusted input against an object schema. Gives `{ value }` with only the schema's own
 * fields, cleaned, or `{ problems }` with the first problem of each bad field.
 */
export function parse(schema, input) {
  try {
    return { value: schema.validateSync(declaredPart(schema, input), { abortEarly: false }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = {};
    for (const { path, errors } of error.inner) {
      problems[path.replace(/\[.*/, '')] ??= errors[0].code ? errors[0] : problem('invalid');
    }
    return { problems };
  }
}
