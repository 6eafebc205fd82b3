export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

const asText = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value)
        .sort()
        .map((key) => asText(value[key]))
        .join()
    : String(value ?? '');

/** A field holds text where a record holds a number or null. */
export const isSame = (a, b) => asText(a) === asText(b);
