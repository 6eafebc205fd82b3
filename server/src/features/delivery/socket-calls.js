import { object } from 'yup';
import { conversationSchema, messageSchema } from '#rules/schemas/chat.js';
import { id } from '#rules/schemas/fields.js';
import { MINUTE } from '#rules/time.js';
import { describeError } from '../../http/errors.js';
import { validate } from '../../http/input.js';
import { refuse } from '../../services/refusal.js';
import { sendMessage } from '../chat/actions.js';
import { readConversation } from '../chat/queries.js';

export const groundRoom = (groundId) => `ground ${groundId}`;
export const tournamentRoom = (tournamentId) => `tournament ${tournamentId}`;

/** The call to watch one record of a kind at a time, or with a null id none. */
const watching = (field, roomOf) => ({
  schema: object({ [field]: id().nullable() }),
  run(context, { socket }, { [field]: watchedId }) {
    if (socket.data[field]) socket.leave(roomOf(socket.data[field]));
    socket.data[field] = watchedId;
    if (watchedId) socket.join(roomOf(watchedId));
  },
});

// What the app may ask over the socket: each event's input, and what answers it.
const CALLS = {
  // Messages go to each leader's own room, so joining only confirms access.
  'conversation:join': {
    schema: conversationSchema,
    async run({ db, clock }, { userId }, { conversationId }) {
      const { lastShownSeq } = await readConversation(db, conversationId, userId, clock.now());
      return { conversationId, lastSeq: lastShownSeq };
    },
  },

  'message:send': {
    schema: messageSchema,
    run: async ({ transact }, { userId }, input) => ({
      message: await transact(userId, (work) => sendMessage(work, input)),
    }),
  },

  // Anyone signed in may see free slots and fixtures, so anyone may watch.
  'ground:watch': watching('groundId', groundRoom),
  'tournament:watch': watching('tournamentId', tournamentRoom),
};

/** Counts each user's calls, and starts afresh every minute. */
function createLimiter(max) {
  const counts = new Map();
  let since = 0;
  return (userId) => {
    if (performance.now() - since > MINUTE) {
      counts.clear();
      since = performance.now();
    }
    counts.set(userId, (counts.get(userId) ?? 0) + 1);
    if (counts.get(userId) > max) refuse('rate_limited', { max });
  };
}

/** Acknowledges each call with `{ ok: true, … }` or `{ ok: false, code, message }`. */
export function answerCalls(io, context) {
  const count = createLimiter(context.config.rateLimit);

  async function answer({ schema, run }, caller, payload) {
    try {
      const { value, error } = validate(schema, payload ?? {}, context.wordFilter);
      if (error) throw error;
      return { ok: true, ...(await run(context, caller, value)) };
    } catch (error) {
      return { ok: false, ...describeError(error, context) };
    }
  }

  io.on('connection', (socket) => {
    const caller = { socket, userId: socket.data.session.userId };
    // One at a time, so that messages are numbered in the order they were sent.
    let queue = Promise.resolve();
    socket.onAny((name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      try {
        count(caller.userId);
        if (!Object.hasOwn(CALLS, name)) refuse('not_found');
        queue = queue.then(() => answer(CALLS[name], caller, args[0])).then(acknowledge);
      } catch (error) {
        acknowledge({ ok: false, ...describeError(error, context) });
      }
    });
  });
}
