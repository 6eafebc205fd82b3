// Takes the pictures in docs/screenshots/ from the demo: `npm run screenshots`.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { fillDemo } from '../server/demo/fill.js';
import { readConfig } from '../server/src/config.js';
import { createClient } from '../server/test/support/client.js';
import { startJourney } from './support/journey.js';

const PHONE = { width: 390, height: 844 };
const GAP = 12;

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'screenshots-'));
await fillDemo(readConfig({ DATA_DIR }));
const app = await startJourney({ DATA_DIR });

const signedIn = async (name) => createClient(app.url, await app.tokenFor(`${name}@example.com`));
const [captain, player, owner] = await Promise.all(['asha', 'hema', 'ramesh'].map(signedIn));
const [match] = (await captain.get('/home')).matches;
const [ground] = (await captain.get('/grounds?sport=futsal')).items;
const chat = (await captain.get('/conversations')).items.find(({ unreadCount }) => unreadCount > 0);

const organiser = await signedIn('pradeep');
const [saturday] = (await organiser.get('/home')).matches;

const [home, team, matchDetail] = ['', `teams/${match.homeTeamId}`, `matches/${match.id}`];
const PICTURES = {
  overview: [
    [captain, home],
    [captain, matchDetail],
    [captain, team],
    [captain, 'grounds'],
  ],
  week: [
    [organiser, home],
    [organiser, `matches/${saturday.id}`],
    [organiser, 'matches/new'],
  ],
  teams: [
    [captain, 'teams/form'],
    [captain, `${team}?tab=requests`],
    [player, 'join/patan_panthers'],
  ],
  matches: [
    [player, home],
    [captain, 'challenges'],
    [player, matchDetail],
  ],
  grounds: [
    [captain, 'grounds'],
    [captain, `grounds/${ground.id}`],
    [owner, 'owner'],
  ],
  discover: [
    [captain, 'discover'],
    [captain, 'tournaments'],
    [captain, `chat/${chat.id}`],
  ],
};

async function photograph([person, screen]) {
  const page = await app.open(person, screen, PHONE);
  await page.waitForLoadState('networkidle');
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  // Pictures load and fade in.
  await page.waitForTimeout(1000);
  const picture = await page.screenshot();
  await page.context().close();
  return picture;
}

for (const [name, screens] of Object.entries(PICTURES)) {
  const phones = [];
  for (const screen of screens) phones.push(await photograph(screen));
  await sharp(phones, { join: { across: phones.length, shim: GAP, background: '#2A2A2A' } })
    .png({ palette: true })
    .toFile(path.join(import.meta.dirname, `../docs/screenshots/${name}.png`));
}

await app.close();
await rm(DATA_DIR, { recursive: true });
