import { useEffect, useState } from 'react';

export const DOUBLE_TAP = 400;
const RESTING = { disabled: true, dimmed: false };

/**
 * Props that rest a `Button` for a moment after `meaning` changes. The second half of a double tap
 * was aimed at whatever was there before.
 */
export function useTapGuard(meaning) {
  const [settled, setSettled] = useState(meaning);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [meaning]);
  return settled === meaning ? null : RESTING;
}
