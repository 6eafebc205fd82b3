import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '../test/support/client.js';
import { assertRosterRules, sidesReadyButShort } from '../test/support/invariants.js';
import { spawnServer } from '../test/support/process.js';
import { times } from '../test/support/suite.js';
import { ENGINES, eventually, inspect, lastingDatabase } from './support.js';

const KILLS = 20;
const CUT_OFF = ['ECONNRESET', 'ECONNREFUSED', 'EPIPE'];
const KILLED_START = path.join(import.meta.dirname, 'killed-start.js');

const statementsIn = (output) => output.match(/(?<=^SQL ).*/gm);

/** Writers that each touch one rule. They note what the server acknowledged. */
async function createWriters(app) {
  const home = await app.team({ size: 5 });
  const match = await app.match(home, await app.team());
  await app.answer(match, home.people, 'yes');
  const ground = await app.ground({ openTime: '00:00', closeTime: '00:00', slotMinutes: 30 });
  const { items: slots } = await ground.owner.get(`/grounds/${ground.id}/slots?date=${app.day(2)}`);
  const chain = await app.team({ size: 3 });
  // Each kill has bookers of its own, as the same few would use up their day's bookings.
  const bookers = await Promise.all(times(3, () => Promise.all(times(KILLS, () => app.user()))));
  const acknowledged = { bookings: [], cancelled: [], edit: 0 };
  let edits = 0;

  const writers = [
    (as, n) =>
      as(home.people[4]).call('PUT', `/matches/${match.id}/availability`, {
        state: n % 2 ? 'yes' : 'no',
      }),
    (as) => as(home.captain).call('POST', `/matches/${match.id}/ready`),
    (as, n) =>
      as(chain.people[n % 3]).call(
        'PATCH',
        `/teams/${chain.id}/members/${chain.people[(n + 1) % 3].id}`,
        { role: 'captain' },
      ),
    async (as) => {
      await as(home.captain).patch(`/teams/${home.id}`, { description: String(++edits) });
      acknowledged.edit = edits;
    },
    ...bookers.map((byKill) => async (as, n, kill) => {
      const booker = byKill[kill];
      const { startAt } = slots[n % slots.length];
      const { status, body } = await as(booker).call('POST', '/bookings', {
        groundId: ground.id,
        startAt,
      });
      if (status !== 201) return;
      acknowledged.bookings.push(body.id);
      await as(booker).post(`/bookings/${body.id}/cancel`);
      acknowledged.cancelled.push(body.id);
    }),
  ];
  return { writers, acknowledged, teamId: home.id };
}

async function assertNothingLost(db, { acknowledged, teamId }) {
  const bookings = await db('bookings');
  const statusOf = new Map(bookings.map(({ id, status }) => [id, status]));
  assert.deepEqual(
    acknowledged.bookings.filter((id) => !statusOf.has(id)),
    [],
  );
  assert.deepEqual(
    acknowledged.cancelled.filter((id) => statusOf.get(id) === 'confirmed'),
    [],
  );
  assert.ok(
    Number((await db('teams').where({ id: teamId }).first()).description) >= acknowledged.edit,
  );

  const held = bookings
    .filter(({ status }) => status === 'confirmed')
    .map(({ startAt }) => startAt);
  assert.equal(new Set(held).size, held.length);
  assert.equal((await db('notices').where({ type: 'booking_made' })).length, held.length);
  await assertRosterRules(db);
  assert.deepEqual(await sidesReadyButShort(db), []);
}

for (const engine of ENGINES) {
  test(`${KILLS} kills during writes lose nothing acknowledged and break no rule, on ${engine}`, async (t) => {
    const settings = await lastingDatabase(t, engine);
    let server = await spawnServer(settings);
    t.after(() => server.stop());
    const scene = await createWriters(server);

    for (let kill = 0; kill < KILLS; kill += 1) {
      const { url } = server;
      const as = (person) => createClient(url, person.token);
      // Each ends on its first failure, which must be the connection's and not an error reply.
      const running = scene.writers.map(async (write) => {
        for (let n = kill; ; n += 1) assert.ok(((await write(as, n, kill))?.status ?? 200) < 500);
      });
      const ended = Promise.allSettled(running);
      // On a busy machine, time alone would not let any write through.
      const enough = scene.acknowledged.edit + 5;
      await sleep(300);
      await eventually(() => assert.ok(scene.acknowledged.edit >= enough));
      await sleep(13 * kill);
      await server.stop('SIGKILL');
      for (const { reason } of await ended) assert.ok(CUT_OFF.includes(reason.code), reason.stack);
      server = await spawnServer(settings);
      await inspect(settings, (db) => assertNothingLost(db, scene));
    }
    assert.ok(scene.acknowledged.bookings.length > KILLS && scene.acknowledged.edit > KILLS);
  });

  test(`a kill at any point of the first start leaves a database that starts, on ${engine}`, async (t) => {
    const whole = await spawnServer(await lastingDatabase(t, engine), KILLED_START);
    await whole.stop();
    const statements = statementsIn(whole.output());
    const firstTable = statements.findIndex((sql) => /^create table .accounts/.test(sql));
    const lastMigration = statements.findLastIndex((sql) =>
      /^insert into .knex_migrations\W/.test(sql),
    );
    const lastPlaces = statements.findLastIndex((sql) => /^insert into .places\W/.test(sql));
    assert.ok(firstTable > 0 && lastMigration > firstTable && lastPlaces > lastMigration);

    const inMigrations = times(
      5,
      (n) => firstTable + 1 + Math.floor(((lastMigration - firstTable) * n) / 4),
    );
    for (const point of [...inMigrations, lastPlaces, lastPlaces + 1]) {
      const settings = await lastingDatabase(t, engine);
      await assert.rejects(spawnServer({ ...settings, KILL_AT: point }, KILLED_START), (death) => {
        assert.deepEqual(statementsIn(death.message), statements.slice(0, point));
        return true;
      });
      // What it had begun is undone: the tables that it made, or else the places that it added.
      await inspect(settings, async (db) => {
        assert.equal(await db.schema.hasTable('accounts'), !inMigrations.includes(point));
        if (!inMigrations.includes(point)) assert.deepEqual(await db('places'), []);
      });

      const server = await spawnServer(settings);
      const { items } = await server.anonymous.get('/places');
      const team = await server.team();
      await server.stop();
      assert.deepEqual(
        [items.filter(({ level }) => level === 'district').length, team.memberCount],
        [77, 1],
      );
    }
  });
}
