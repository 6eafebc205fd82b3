import { MAIL_WAIT } from '#rules/notices.js';
import { plus } from '#rules/time.js';
import { readConfig } from '../../src/config.js';
import { openSession, signToken } from '../../src/features/auth/sessions.js';
import { runJobs } from '../../src/jobs.js';
import { startServer } from '../../src/server.js';
import { createLog } from '../../src/services/log.js';
import { createDatabase, onPostgres } from './database.js';
import { copyPostgresTemplate, copySqliteTemplate } from './template.js';
import { createWorld } from './world.js';

/** Real time plus whatever a test has skipped, or stopped dead by `freeze`. */
function createTestClock() {
  let skipped = 0;
  let frozenAt = null;
  const now = () => plus(frozenAt ?? new Date().toISOString(), skipped);
  return {
    now,
    advance: (ms) => void (skipped += ms),
    freeze(instant = now()) {
      [frozenAt, skipped] = [instant, 0];
    },
  };
}

/** A session with no code, for the scenes of tests that are not about signing in. */
const shortcutToken = (context, contact) =>
  context.transact(null, async (work) => {
    const channel = contact.includes('@') ? 'email' : 'sms';
    const account = { id: crypto.randomUUID(), contact, channel, createdAt: work.now };
    await work.db('accounts').insert(account).onConflict('contact').ignore();
    const { id } = await work.db('accounts').where({ contact }).first();
    return signToken(context, await openSession(work, id), work.now);
  });

async function databaseFor({ DATA_DIR, DATABASE_URL, COUNTRY }) {
  if (DATA_DIR || DATABASE_URL) return {};
  // The template holds the default country's places.
  if (COUNTRY) return { ...(await createDatabase()), sqliteFile: ':memory:' };
  return onPostgres ? copyPostgresTemplate() : { sqliteFile: await copySqliteTemplate() };
}

/** The real server on a free port and a database of its own, with a world to set scenes in. */
export async function startTestServer(env = {}) {
  const database = await databaseFor(env);
  const config = readConfig({ PORT: 0, RATE_LIMIT: 1e6, DATABASE_URL: database.url, ...env });
  config.sqliteFile = database.sqliteFile ?? config.sqliteFile;
  const clock = createTestClock();
  const printed = [];
  const logged = [];
  const server = await startServer(config, {
    clock,
    // A test runs them when it has moved the clock.
    jobs: false,
    print: (line) => printed.push(line),
    log: createLog({ write: (line) => logged.push(line) }),
  });
  const { url, context } = server;
  const tokenFor = (contact) => shortcutToken(context, contact);
  return {
    ...server,
    ...createWorld({ url, tokenFor, now: clock.now }),
    db: context.db,
    databaseUrl: config.databaseUrl,
    clock,
    printed,
    logged,
    tokenFor,
    runJobs: () => runJobs(context, server.app.io),
    /** Lets the minute pass for which notices are gathered, and runs the jobs. */
    sendMail() {
      clock.advance(MAIL_WAIT);
      return runJobs(context, server.app.io);
    },
    /** The latest code printed for an e-mail address or E.164 number. */
    codeFor: (contact) =>
      printed.findLast((line) => line.startsWith(`Sign-in code for ${contact}: `))?.slice(-6),
    async close() {
      await server.close();
      await database.drop?.();
    },
  };
}
