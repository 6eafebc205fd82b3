import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccountStorage } from '../../api/session';

// Each part is stored by itself, so that a keystroke does not write the pictures again.
const PARTS = ['fields', 'pictures', 'attempt'];
const keyOf = (part) => `team-draft:${part}`;

/**
 * The new team that this phone holds: `{fields, pictures, attempt}`, each null if there is none.
 * It is null itself until it has been read. `unsafe` says that the phone refused to store a part.
 */
export function useTeamDraft() {
  const storage = useAccountStorage();
  const [parts, setParts] = useState(null);
  const [refused, setRefused] = useState({});
  const ended = useRef(false);

  useEffect(() => {
    if (!storage) return;
    const read = async (part) => [part, await storage.read(keyOf(part)).catch(() => null)];
    Promise.all(PARTS.map(read)).then((entries) => setParts(Object.fromEntries(entries)));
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
    Promise.allSettled(PARTS.map((part) => storage.remove(keyOf(part))));
  }

  return parts && { ...parts, unsafe: Object.values(refused).includes(true), keep, end };
}
