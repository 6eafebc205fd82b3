import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { searchKeyOf } from '#rules/text.js';
import { scratch } from './support/cli.js';
import { createClient } from './support/client.js';
import { assertRosterRules } from './support/invariants.js';
import { startTestServer } from './support/server.js';

// Each file is the demo's database as a release wrote it. None is ever changed or removed.
const RELEASES = path.join(import.meta.dirname, 'releases');

function readTables(file) {
  const database = new Database(file);
  const all = (sql) => database.prepare(sql).all();
  const tables = all("select name from pragma_table_list where type = 'table'").filter(
    ({ name }) => !/^(knex|sqlite)_/.test(name),
  );
  const rows = tables.map(({ name }) => [name, all(`select * from "${name}" order by rowid`)]);
  database.close();
  return Object.fromEntries(rows);
}

/** Each stored tournament reads as its release gave it: with its teams, and its winner. */
async function assertTournamentsWhole(reader, { tournaments, tournament_teams: listed, teams }) {
  const toBadge = ({ id, name, username, sport, logoUrl }) => ({
    id,
    name,
    username,
    sport,
    logoUrl,
  });
  const badgeOf = (teamId) => toBadge(teams.find(({ id }) => id === teamId));
  assert.ok(tournaments.some(({ winnerTeamId }) => winnerTeamId));
  for (const { createdAt, ...row } of tournaments) {
    const read = await reader.get(`/tournaments/${row.id}`);
    for (const [name, value] of Object.entries(row)) assert.equal(read[name], value, name);
    const badges = listed
      .filter((each) => each.tournamentId === row.id)
      .map(({ teamId }) => badgeOf(teamId));
    assert.deepEqual(new Set(read.teams.map(toBadge)), new Set(badges));
    assert.equal(read.teamCount, badges.length);
    assert.deepEqual(
      read.winner && toBadge(read.winner),
      row.winnerTeamId && badgeOf(row.winnerTeamId),
    );
  }
}

/** The demo's match that lacks only the player's yes. */
const derbyIn = ({ matches }) => matches.find(({ note }) => note?.startsWith('Loser pays'));

// By release, for those that later migrations change on purpose. `reshape` says what the old rows
// became, and `check` looks at what was filled in. Any other release must open just as it was stored.
const UPGRADES = {
  '0.1.0': {
    reshape(expected, opened) {
      // It only repeated what the matches, teams and grounds hold.
      delete expected.match_terms;
      for (const team of expected.teams) team.searchKey = searchKeyOf(team.name, team.username);
      for (const ground of expected.grounds) {
        delete ground.card;
        ground.searchKey = searchKeyOf(ground.name, ground.address);
      }
      // The typed place of each booked match was the name of the ground.
      for (const { matchId, groundId } of opened.bookings.filter((each) => each.matchId)) {
        const match = expected.matches.find(({ id }) => id === matchId);
        assert.equal(match.locationText, expected.grounds.find(({ id }) => id === groundId).name);
        Object.assign(match, { groundId, locationText: null });
      }
      // Both became entries, which are read back below.
      delete expected.tournament_teams;
      for (const tournament of expected.tournaments) delete tournament.winnerTeamId;
      // The list gains Nepal's local levels, as local-levels.test.js checks row by row.
      delete expected.places;
      opened.settings = opened.settings.filter(({ name }) => name !== 'localLevels');
    },

    async check({ stored, opened, captain, player }) {
      for (const row of [...opened.challenges, ...opened.matches]) {
        assert.equal(row.placeBy, row.locationText && row.noteBy);
        assert.equal(row.formatBy, row.format && row.noteBy);
      }
      for (const { version, noteBy, fromUserId, toUserId } of opened.challenges) {
        assert.ok(fromUserId === noteBy || (version > 1 && toUserId === noteBy));
      }
      assert.equal((await captain.get('/me')).termsAgreedAt, null);
      assert.equal((await captain.get(`/matches/${derbyIn(stored).id}`)).booked, true);
      await assertTournamentsWhole(player, stored);
    },
  },
};

for (const release of readdirSync(RELEASES)) {
  test(`${release} opens whole, and can be used`, async (t) => {
    const DATA_DIR = await scratch(t);
    const file = path.join(DATA_DIR, 'database.sqlite');
    writeFileSync(file, gunzipSync(readFileSync(path.join(RELEASES, release))));
    const [stored, expected] = [readTables(file), readTables(file)];
    const app = await startTestServer({ DATA_DIR });
    t.after(app.close);

    const opened = readTables(file);
    const { reshape, check } = UPGRADES[path.basename(release, '.sqlite.gz')] ?? {};
    reshape?.(expected, opened);
    for (const [table, rows] of Object.entries(expected)) {
      const asStored = (row) =>
        Object.fromEntries(Object.keys(rows[0] ?? row).map((key) => [key, row[key]]));
      assert.deepEqual(opened[table].map(asStored), rows, table);
    }
    await assertRosterRules(app.db);

    app.clock.freeze(stored.notices.at(-1).createdAt);
    const as = async (name) => createClient(app.url, await app.tokenFor(`${name}@example.com`));
    const [captain, player] = [await as('asha'), await as('hema')];
    await check?.({ stored, opened, captain, player });
    const { matches, bookings, tournaments } = await captain.get('/home');
    assert.ok(bookings.length > 0 && tournaments.length > 0);
    const { id, homeTeam } = matches.find((match) => match.id === derbyIn(stored).id);
    assert.equal(
      (await captain.call('GET', homeTeam.logoUrl)).headers.get('content-type'),
      'image/webp',
    );
    assert.equal((await captain.get(`/teams/${homeTeam.id}`)).fairPlayScore, 2.5);
    const found = await player.get(`/search?q=${homeTeam.name}`);
    assert.ok(found.matches.items.some((match) => match.id === id));
    const ground = await player.get(`/grounds/${bookings[0].groundId}`);
    const { items } = await player.get('/grounds');
    assert.deepEqual(
      items.find((each) => each.id === ground.id),
      ground,
    );
    await player.put(`/matches/${id}/availability`, { state: 'yes' });
    assert.equal((await captain.post(`/matches/${id}/ready`)).homeReady, true);
  });
}
