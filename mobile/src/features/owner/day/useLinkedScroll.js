import { useRef } from 'react';

// The follower reports its own move a moment later, and that echo must not move the leader back.
const ECHO_MS = 150;

/** Props for two horizontal ScrollViews that move as one, whichever is dragged. */
export function useLinkedScroll() {
  const first = useRef(null);
  const second = useRef(null);
  const latest = useRef({ side: null, at: 0 });

  function follow(side, { nativeEvent }) {
    const at = Date.now();
    if (latest.current.side !== side && at - latest.current.at < ECHO_MS) return;
    latest.current = { side, at };
    const other = side === 'first' ? second : first;
    other.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false });
  }

  const shared = { horizontal: true, scrollEventThrottle: 16 };
  return [
    { ...shared, ref: first, onScroll: (event) => follow('first', event) },
    { ...shared, ref: second, onScroll: (event) => follow('second', event) },
  ];
}
