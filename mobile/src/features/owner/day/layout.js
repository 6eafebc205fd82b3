import { HOUR, msBetween } from '#rules/time.js';
import { sizes, space } from '../../../theme/tokens';

/**
 * A Map from each instant at which a cell starts or ends to how far down the sheet it lies. Courts
 * with different slots share one scale, stretched wherever a cell would be too short to tap. Hours
 * in which every court is shut shrink to a gap.
 */
export function offsetsOf(cells) {
  const edges = [...new Set(cells.flatMap(({ startAt, endAt }) => [startAt, endAt]))].sort();
  const offsets = new Map([[edges[0], 0]]);
  for (const [index, edge] of edges.slice(1).entries()) {
    const before = edges[index];
    const isOpen = cells.some(({ startAt, endAt }) => startAt < edge && edge <= endAt);
    const step = isOpen ? Math.min(msBetween(before, edge) / HOUR, 1) * sizes.row : space.lg;
    const needed = cells
      .filter(({ endAt }) => endAt === edge)
      .map(({ startAt }) => offsets.get(startAt) + sizes.row);
    offsets.set(edge, Math.max(offsets.get(before) + step, ...needed));
  }
  return offsets;
}

/** The starts that have room for their time beside them. */
export function labelledStarts(cells, offsets) {
  const shown = [];
  for (const startAt of cells.map((cell) => cell.startAt).sort()) {
    const isCrowded = offsets.get(startAt) - offsets.get(shown.at(-1)) < space.huge;
    if (!isCrowded) shown.push(startAt);
  }
  return shown;
}

export const isFreeCell = ({ booking, block }) => !booking && !block;

/** The free cells from this one up to the next that is taken, or to closing. */
export function freeRunFrom(cells, first) {
  const run = [first];
  for (const cell of cells) {
    if (cell.startAt === run.at(-1).endAt && isFreeCell(cell)) run.push(cell);
  }
  return run;
}

/** A Map from each court's id to its name, less the opening words that all share: "Court 2". */
export function shortNamesOf(courts) {
  const names = courts.map(({ name }) => name.split(/\s+(?:[-–—·|]\s+)?/));
  const isShared = (at) =>
    names.every((words) => at < words.length - 2 && words[at] === names[0][at]);
  let shared = 0;
  while (courts.length > 1 && isShared(shared)) shared += 1;
  return new Map(courts.map(({ id }, index) => [id, names[index].slice(shared).join(' ')]));
}
