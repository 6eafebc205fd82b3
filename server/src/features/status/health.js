import { randomBytes } from 'node:crypto';

// Large enough that a disk with a few pages left does not pass.
const PROBE_BYTES = 64 * 1024;

/**
 * Gives `check()`, which throws while the database cannot be read or written. It writes only after
 * a write has failed, as every phone calls it.
 */
export function createHealthCheck({ db, events, transact, senders }) {
  let writesFailing = false;
  events.on('unavailable', () => (writesFailing = true));

  async function probeWrite(work) {
    const probe = { name: 'healthProbe', value: randomBytes(PROBE_BYTES / 2).toString('hex') };
    await work.db('settings').insert(probe).onConflict('name').merge();
  }

  const stateOf = (sender) => (!sender ? 'off' : sender.isFailing ? 'failing' : 'ok');

  return async function check() {
    if (writesFailing) await transact(null, probeWrite);
    else await db('settings').first('name');
    writesFailing = false;
    const [email, sms] = [senders.email, senders.sms].map(stateOf);
    return { status: [email, sms].includes('failing') ? 'degraded' : 'ok', email, sms };
  };
}
