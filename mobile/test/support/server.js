import { toInstant } from '#rules/time.js';
import { createWorld } from '../../../server/test/support/world.js';

const { callServer } = globalThis;
let skipped = 0;

/** The latest sign-in code for an e-mail address or E.164 number. */
export const codeFor = (contact) => callServer('codeFor', contact);

export const tokenFor = (contact) => callServer('tokenFor', contact);

/** Does what the operator's `hide` command does. */
export const hide = (kind, { id }) => callServer('hide', kind, id);

export const now = () => toInstant(Date.now() + skipped);

/** Moves the server's clock for the rest of the file. The app learns the time from its next reply. */
export async function advanceClock(ms) {
  skipped += ms;
  await callServer('advance', ms);
}

/** Sets scenes through the API, as the server's own tests do: `user`, `team`, `match` and more. */
export const world = createWorld({ url: process.env.SERVER_URL, tokenFor, now });
