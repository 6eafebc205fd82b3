export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

/** A field holds text where a record holds a number or null. */
export const isSame = (a, b) => String(a ?? '') === String(b ?? '');
