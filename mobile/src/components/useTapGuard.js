import { useDebounced } from '../utils/useDebounced';

export const DOUBLE_TAP = 400;
const RESTING = { disabled: true, dimmed: false };

/**
 * Props that rest a `Button` for a moment after `meaning` changes. The second half of a double tap
 * was aimed at whatever was there before.
 */
export function useTapGuard(meaning) {
  return useDebounced(meaning, DOUBLE_TAP) === meaning ? null : RESTING;
}
