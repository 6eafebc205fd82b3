import { useState } from 'react';
import { MAX_DRAW_SIDES, seedingOf } from '#rules/draws.js';

const newLots = () => Array.from({ length: MAX_DRAW_SIDES }, Math.random);

/**
 * The `order` of a draw's sides: the `seeds`, then the rest by lots that hold until `shuffle`. A redraw
 * starts from the order that was `drawn`, so that new times need not mean new opponents.
 */
export function useSeeding(sides, drawn) {
  const modes = [...(drawn.length > 0 ? ['kept'] : []), 'shuffled', 'seeded'];
  const [mode, setMode] = useState(modes[0]);
  const [chosen, setSeeds] = useState([]);
  const [lots, setLots] = useState(newLots);
  const entryIds = sides.map(({ entryId }) => entryId);
  const wanted = { kept: drawn, shuffled: [], seeded: chosen }[mode];
  const seeds = wanted.filter((id) => entryIds.includes(id));
  const unused = [...lots];
  const order = seedingOf(entryIds, seeds, () => unused.pop()).map(
    (id) => sides[entryIds.indexOf(id)],
  );
  const shuffle = sides.length - seeds.length > 1 && (() => setLots(newLots()));
  return { modes, mode, setMode, seeds, setSeeds, order, shuffle };
}
