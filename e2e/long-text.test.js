import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_LENGTH } from '#rules/limits.js';
import { startDemoJourney } from './support/demo.js';
import { inView } from './support/sight.js';
import { control, tap, text } from './support/steps.js';

const SMALL_PHONE = { width: 360, height: 640 };
const UNBROKEN = 'W'.repeat(MAX_LENGTH.note);
const SPACED_OUT = `First${'\n'.repeat(400)}Last`;

let app;
before(async () => (app = await startDemoJourney()));
after(() => app.close());

async function open(t, path) {
  const page = await app.open(app.people.captain, path, SMALL_PHONE);
  t.after(() => page.context().close());
  return page;
}

/** Runs in the page. How far any of these texts reaches past something that holds it. */
function furthestOverhang(texts) {
  const overhangs = texts.flatMap((element) => {
    const right = element.getBoundingClientRect().right;
    const found = [];
    for (let box = element.parentElement; box.tagName !== 'MAIN'; box = box.parentElement) {
      found.push(right - box.getBoundingClientRect().right);
    }
    return found;
  });
  return Math.round(Math.max(...overhangs));
}

test('a long unbroken word stays on its card, wherever it was typed', async (t) => {
  const { db, ids } = app;
  await db('teams').update({ description: UNBROKEN });
  await db('memberships').where({ status: 'requested' }).update({ note: UNBROKEN });
  await db('challenges').update({ note: UNBROKEN, locationText: UNBROKEN });
  await db('matches').update({ note: UNBROKEN, locationText: UNBROKEN });
  await db('tournaments').update({ description: UNBROKEN, entryInfo: UNBROKEN });
  await db('messages').update({ text: UNBROKEN });
  await db('grounds').update({ address: UNBROKEN });
  await db('bookings').where({ id: ids.booking }).update({ cancelReason: UNBROKEN });
  for (const path of [
    `teams/${ids.team}?tab=requests`,
    'join/patan_panthers',
    'challenges',
    `challenges/${ids.challenge}`,
    `matches/${ids.match}`,
    `tournaments/${ids.won}`,
    `chat/${ids.conversation}`,
    `grounds/${ids.ground}`,
    `bookings/${ids.booking}`,
  ]) {
    const words = text(await open(t, path), new RegExp(UNBROKEN));
    await words.first().waitFor();
    assert.ok((await words.evaluateAll(furthestOverhang)) <= 0, `It runs off at ${path}`);
  }
});

test('blank lines that are already stored take one line', async (t) => {
  const { db, ids } = app;
  await db('teams').update({ description: SPACED_OUT });
  await db('tournaments').update({ description: SPACED_OUT });
  await db('messages').update({ text: SPACED_OUT });
  for (const path of [
    `teams/${ids.team}`,
    `tournaments/${ids.won}`,
    `chat/${ids.conversation}`,
    '/t/ktm_kings',
  ]) {
    const words = text(await open(t, path), /^First\s+Last$/);
    const { height } = await words.first().boundingBox();
    assert.ok(height < 100, `It is ${height} high at ${path}`);
  }
});

test('a description of many lines waits behind More', async (t) => {
  await app.db('teams').update({ description: 'a\n'.repeat(12) + 'z' });
  const page = await open(t, `teams/${app.ids.rival}`);
  const roster = control(page, 'Roster', 'tab');
  await inView(roster);
  const closed = await roster.boundingBox();
  await tap(page, 'More');
  await control(page, 'Less').waitFor();
  assert.equal(Math.round((await roster.boundingBox()).y - closed.y), 11 * 20);
});

test('a folded description spends no line on a blank, and can be read whole before joining', async (t) => {
  await app.db('teams').update({ description: 'Saturdays\n\nAt 7\n\nRs 200\n\nBring bibs' });
  for (const path of [`teams/${app.ids.rival}`, 'join/patan_panthers']) {
    const page = await open(t, path);
    const words = text(page, /^Saturdays/);
    assert.match(await words.innerText(), /^Saturdays\nAt 7/);
    await tap(page, 'More');
    await control(page, 'Less').waitFor();
    assert.match(await words.innerText(), /^Saturdays\n\nAt 7/);
    await inView(words);
  }
});
