import { useCallback, useEffect, useState } from 'react';

/**
 * `useState` that outlives a restart, under `key` in a storage. The value is undefined until it has
 * been read, and null if there is none. A phone that is full still holds it in memory.
 */
export function useStored(storage, key) {
  const [value, setValue] = useState();
  useEffect(() => {
    const restore = (stored) => setValue((held) => (held === undefined ? stored : held));
    storage.read(key).then(restore, () => restore(null));
  }, [storage, key]);

  const keep = useCallback(
    (next) => {
      setValue(next);
      Promise.allSettled([next === null ? storage.remove(key) : storage.write(key, next)]);
    },
    [storage, key],
  );
  return [value, keep];
}
