import { useEffect, useId } from 'react';

// A route's params end up in the address, so what was typed waits here and only its id travels.
const handedOver = new Map();

/** Gives a function that leaves something for another screen while this one lives, and gives its id. */
export function useHandOver() {
  const id = useId();
  useEffect(() => () => void handedOver.delete(id), [id]);
  return (draft) => {
    handedOver.set(id, draft);
    return id;
  };
}

/** `{startAt, groundId, locationText, message, onSent}` from New match, if it is still open. */
export const draftOf = (id) => handedOver.get(id);
