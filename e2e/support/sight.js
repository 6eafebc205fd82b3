import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

/** Runs in the page. What is scrolled away or covered is not what a finger would hit. */
function isUncovered(element) {
  const { left, right, top, bottom } = element.getBoundingClientRect();
  return [top + 2, bottom - 2].every((y) =>
    element.contains(document.elementFromPoint((left + right) / 2, y)),
  );
}

/** Waits until it can be seen from top to bottom, with no scrolling by the test. */
export async function inView(locator) {
  for (let tries = 0; !(await locator.evaluate(isUncovered)); tries++) {
    assert.ok(tries < 200, `${locator} is out of view`);
    await sleep(25);
  }
}
