import { MAX_LENGTH } from '#rules/limits.js';

/** "Arena Court 2" after "Arena Court 1" or "Arena Court", passing over the names that are `taken`. */
export function nextCourtName(name, taken) {
  const [, stem = `${name} `, number = 1] = /^(.*\D)(\d{1,2})$/.exec(name) ?? [];
  const suffix = String(Number(number) + 1);
  const next =
    Array.from(stem)
      .slice(0, MAX_LENGTH.name - suffix.length)
      .join('') + suffix;
  return taken.includes(next)
    ? nextCourtName(
        next,
        taken.filter((each) => each !== next),
      )
    : next;
}
