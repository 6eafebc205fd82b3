/** Hands on presses of system notifications. One that starts the app waits for its listener. */
export function createPresses() {
  let listener = null;
  let waiting = null;
  return {
    report(data) {
      if (listener) listener(data);
      else waiting = data;
    },
    listen(next) {
      listener = next;
      if (waiting) next(waiting);
      waiting = null;
      return () => (listener = null);
    },
  };
}
