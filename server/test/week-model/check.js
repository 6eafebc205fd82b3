import assert from 'node:assert/strict';
import { sidesReadyButShort } from '../support/invariants.js';
import { instant, rupees } from './steps.js';

const byId = (a, b) => a.id.localeCompare(b.id);

/** Weeks are made by the server, which names them. It must have made the model's, and no others. */
async function learnWeeks({ app, model, team }) {
  const rows = await app
    .db('matches')
    .where({ homeTeamId: team.id })
    .select('id', 'seriesId', 'week');
  assert.equal(rows.length, model.matches.length);
  for (const match of model.matches) {
    match.id ??= rows.find((row) => row.seriesId === match.series.id && row.week === match.week).id;
  }
}

const summaryOf = (model, match) => ({
  id: match.id,
  status: model.statusOf(match),
  startAt: instant(match.startAt),
  opponent: match.opponent,
  place: match.place,
  ready: match.ready,
  yesCount: model.yeses(match).length,
  terms: [match.cap, rupees(match.fee), rupees(model.shareOf(match))],
});

const readSummary = ({ squads: [squad], ...match }) => ({
  id: match.id,
  status: match.status,
  startAt: match.startAt,
  opponent: match.awayTeam?.name ?? null,
  place: match.locationText,
  ready: match.homeReady,
  yesCount: match.homeYesCount,
  terms: [squad.maxPlayers, squad.fee, squad.share],
});

function detailOf(model, match) {
  const answers = [...match.answers].map(([member, { state, earlier, note, setBy, paid }]) => ({
    ...{ id: member.id, state, earlier, paid, setBy: setBy?.id ?? null },
    waiting: model.waiting(match).includes(member),
    note: model.members.includes(member) ? note : null,
  }));
  const order = model.yeses(match).map(({ id }) => id);
  return { ...summaryOf(model, match), answers: answers.sort(byId), order };
}

function readDetail(model, match) {
  const rows = match.availability.filter(({ state, earlierState }) => state ?? earlierState);
  const answers = rows.map(({ userId: id, state, earlierState: earlier, ...row }) => ({
    ...{ id, state, earlier, paid: row.paid, setBy: row.setBy, waiting: row.waiting },
    note: model.members.some((member) => member.id === id) ? row.note : null,
  }));
  const yeses = rows.filter(({ state }) => state === 'yes').sort((a, b) => a.turn - b.turn);
  const order = yeses.map(({ userId }) => userId);
  return { ...readSummary(match), answers: answers.sort(byId), order };
}

/** The team's page, as a different member each time, with their own answer and place. */
async function checkTeamPage(scene) {
  const { model, team } = scene;
  const accounts = model.accounts();
  const viewer = accounts[(scene.views += 1) % accounts.length];
  const { items } = await viewer.get(`/teams/${team.id}/upcoming`);
  const mine = ({ myAnswer }) => [myAnswer?.state ?? null, myAnswer?.waiting ?? false];
  const expected = (match) => [model.stateOf(match, viewer), model.waiting(match).includes(viewer)];
  assert.deepEqual(
    items.map((item) => ({ ...readSummary(item), mine: mine(item) })).sort(byId),
    model
      .ahead()
      .map((match) => ({ ...summaryOf(model, match), mine: expected(match) }))
      .sort(byId),
  );
}

async function checkNotices({ app, model, team, seen }) {
  const rows = await app
    .db('notices')
    .where({ teamId: team.id })
    .where((about) => about.whereNotNull('matchId').orWhere({ type: 'series_stopped' }));
  assert.deepEqual(
    rows.map(({ type, userId, matchId }) => `${type} ${userId} ${matchId}`).sort(),
    model.told.map(({ type, member, match }) => `${type} ${member.id} ${match?.id ?? null}`).sort(),
  );
  for (const { type } of model.told.splice(0)) seen.add(type);
  await app.db('notices').delete();
}

/** Match Detail is read for the matches that `isWanted`, and for any that should have changed. */
export async function check(scene, isWanted) {
  const { app, model } = scene;
  await learnWeeks(scene);
  await checkTeamPage(scene);
  for (const match of model.matches) {
    const expected = detailOf(model, match);
    const look = JSON.stringify(expected);
    if (look === match.lastLook && !isWanted(match)) continue;
    match.lastLook = look;
    assert.deepEqual(
      readDetail(model, await model.captain().get(`/matches/${match.id}`)),
      expected,
    );
  }
  assert.deepEqual(await sidesReadyButShort(app.db, app.clock.now()), []);
  await checkNotices(scene);
}
