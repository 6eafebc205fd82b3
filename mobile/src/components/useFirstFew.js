import { useDeferredValue } from 'react';

const SCREENFUL = 10;

/**
 * For a list inside a scrolling page, whose length the rules cap. It gives a screenful of `items`
 * at first, and all of them once that is drawn, so the tap that opened it is answered at once.
 */
export const useFirstFew = (items) => items.slice(0, useDeferredValue(Infinity, SCREENFUL));
