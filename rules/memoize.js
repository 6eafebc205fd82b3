const MAX_ENTRIES = 2000;

/** Caches a pure function's recent results. Its arguments must be strings or numbers. */
export function memoize(compute) {
  const cache = new Map();
  return (...args) => {
    const key = args.length === 1 ? args[0] : args.join();
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size >= MAX_ENTRIES) cache.clear();
      result = compute(...args);
      cache.set(key, result);
    }
    return result;
  };
}
