import { useEffect, useState } from 'react';

const TYPING_PAUSE = 350;

/** `value` as it last stood unchanged for `delay` milliseconds. */
export function useDebounced(value, delay = TYPING_PAUSE) {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return debounced;
}
