import { problem } from '#rules/problems.js';
import { Refusal } from '../services/refusal.js';

/** About a second's work. Any more would only make everyone wait longer. */
export const MAX_WAITING = 1000;
const RETRY_SECONDS = 1;

/**
 * Starts one request in each turn of the event loop, in the order they came. Node accepts only one
 * connection in a turn, so a turn that served every open one would keep newcomers out for seconds.
 */
export function addTurns(app, { db }) {
  const waiting = [];

  function startNext() {
    const start = waiting.shift();
    if (waiting.length > 0) setImmediate(startNext);
    start();
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (waiting.length + db.client.pool.numPendingAcquires() >= MAX_WAITING) {
      done(new Refusal(problem('overloaded', { seconds: RETRY_SECONDS })));
    } else if (waiting.push(done) === 1) {
      setImmediate(startNext);
    }
  });
}
