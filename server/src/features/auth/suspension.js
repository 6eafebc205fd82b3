import { endSessions } from './sessions.js';

/** A suspended account is signed out and cannot sign in. */
export async function setSuspended(work, id, suspended) {
  await work.lock({ name: 'sign-in' });
  await work
    .db('accounts')
    .where({ id })
    .update({ suspendedAt: suspended ? work.now : null });
  if (suspended) await endSessions(work, { accountId: id });
}
