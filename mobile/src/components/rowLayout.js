const median = (numbers) => numbers.sort((a, b) => a - b)[Math.floor(numbers.length / 2)];

/**
 * Where each row of a `LongList` is, from the heights of the head and of the rows seen so far.
 * A FlatList's own account forgets a row once its index changes, and then guesses as if there were
 * no head. Under a tall one, the page would jump or go blank whenever a row came, went or moved.
 */
export function createRowLayout() {
  const heights = new Map();
  let head;
  let scrolled = 0;
  let known = null;

  function place(rows, { top, rowHeight, between }) {
    const seen = rows.map((row) => heights.get(row.key));
    const usual = median(seen.filter(Boolean)) ?? rowHeight;
    let next = head ?? top;
    return seen.map((length = usual, index) => {
      const offset = next;
      next += length + between;
      return { index, offset, length };
    });
  }

  // A browser reports every height on a hidden screen as 0.
  const onLayout = (keep) => (event) => {
    const { height } = event.nativeEvent.layout;
    if (height === 0) return;
    keep(height);
    known = null;
  };

  return {
    measureHead: onLayout((height) => (head = height)),
    measureRow: (key) => onLayout((height) => heights.set(key, height)),
    follow: (event) => (scrolled = event.nativeEvent.contentOffset.y),
    /** How far down the screen the rows start now. */
    topOnScreen: (guess) => (head ?? guess) - scrolled,
    /** For `getItemLayout`. `guesses` stand in for what has not been measured. */
    of(rows, index, guesses) {
      if (known?.rows !== rows) known = { rows, places: place(rows, guesses) };
      return known.places[index];
    },
  };
}
