const MAX_REMEMBERED = 2000;

/** Keeps a pure function's recent answers. Its arguments must be strings or numbers. */
export function remembering(work) {
  const known = new Map();
  return (...args) => {
    const key = args.join();
    if (known.size >= MAX_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, work(...args));
    return known.get(key);
  };
}
