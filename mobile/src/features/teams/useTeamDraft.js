import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccountStorage } from '../../api/session';
import { newKey } from '../../api/write';

// Each part is stored by itself, so that a keystroke does not write the pictures again.
const PARTS = ['id', 'fields', 'pictures'];
const keyOf = (part) => `team-draft:${part}`;

// Version 0.1.0 also stored an `attempt`, which nothing reads.
const remove = (storage) =>
  Promise.allSettled([...PARTS, 'attempt'].map((part) => storage.remove(keyOf(part))));

/** Ends the stored draft, unless the user has since started another. */
export async function endDraft(storage, id) {
  if ((await storage.read(keyOf('id')).catch(() => null)) === id) await remove(storage);
}

/**
 * The new team that this phone holds: its `id`, with `fields` and `pictures` if it has any. It is
 * null until it has been read. `unsafe` says that the phone refused to store a part.
 */
export function useTeamDraft() {
  const storage = useAccountStorage();
  const [parts, setParts] = useState(null);
  const [refused, setRefused] = useState({});
  const ended = useRef(false);

  useEffect(() => {
    if (!storage) return;
    const read = (part) => storage.read(keyOf(part)).catch(() => null);
    Promise.all(PARTS.map(read)).then(([id, fields, pictures]) =>
      setParts({ id: id ?? newKey(), fields, pictures }),
    );
  }, [storage]);

  const keep = useCallback(
    async (part, value) => {
      if (ended.current) return;
      setParts((held) => ({ ...held, [part]: value }));
      const [{ status }] = await Promise.allSettled([storage?.write(keyOf(part), value)]);
      const failed = status === 'rejected';
      setRefused((held) => (Boolean(held[part]) === failed ? held : { ...held, [part]: failed }));
    },
    [storage],
  );

  function end() {
    ended.current = true;
    remove(storage);
  }

  /** Under a new id, so that a team which the old draft turns out to have made leaves it alone. */
  function startOver() {
    remove(storage);
    setParts({ id: newKey() });
    setRefused({});
  }

  const unsafe = Object.values(refused).includes(true);
  return parts && { ...parts, unsafe, keep, end, startOver };
}
