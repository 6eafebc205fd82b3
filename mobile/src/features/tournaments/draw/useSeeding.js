import { useState } from 'react';
import { MAX_DRAW_SIDES, seedingOf } from '#rules/draws.js';

const newLots = () => Array.from({ length: MAX_DRAW_SIDES }, Math.random);

/** The `order` of a draw's sides: the chosen `seeds`, then the rest by lots that hold until `shuffle`. */
export function useSeeding(sides) {
  const [isSeeded, setSeeded] = useState(false);
  const [chosen, setSeeds] = useState([]);
  const [lots, setLots] = useState(newLots);
  const entryIds = sides.map(({ entryId }) => entryId);
  const seeds = isSeeded ? chosen.filter((id) => entryIds.includes(id)) : [];
  const unused = [...lots];
  const order = seedingOf(entryIds, seeds, () => unused.pop()).map(
    (id) => sides[entryIds.indexOf(id)],
  );
  const shuffle = sides.length - seeds.length > 1 && (() => setLots(newLots()));
  return { isSeeded, setSeeded, seeds, setSeeds, order, shuffle };
}
