const MAX_REMEMBERED = 2000;

/** Keeps a pure function's recent answers. Its arguments must be strings or numbers. */
export function remembering(work) {
  const known = new Map();
  return (...args) => {
    const key = args.length === 1 ? args[0] : args.join();
    let answer = known.get(key);
    if (answer === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      answer = work(...args);
      known.set(key, answer);
    }
    return answer;
  };
}
