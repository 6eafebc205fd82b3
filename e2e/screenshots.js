// Takes the pictures in docs/screenshots/ from the demo: `npm run screenshots`.
import path from 'node:path';
import sharp from 'sharp';
import { startDemoJourney } from './support/demo.js';

const PHONE = { width: 390, height: 844 };
const GAP = 12;

const app = await startDemoJourney();
const { ids } = app;
const { captain, player, poster, owner, stranger } = app.people;
const [match] = (await captain.get('/home')).matches;

const organiser = await app.account('pradeep@example.com');
const [saturday] = (await organiser.get('/home')).matches;

const [home, team, matchDetail] = ['', `teams/${match.homeTeamId}`, `matches/${match.id}`];
const PICTURES = {
  overview: [
    [captain, home],
    [captain, matchDetail],
    [captain, team],
    [owner, 'owner'],
  ],
  week: [
    [organiser, home],
    [organiser, `matches/${saturday.id}`],
    [organiser, 'matches/new'],
  ],
  answers: [
    [stranger, `/m/${ids.link}`],
    [stranger, `/m/${ids.link}?as=${ids.name}`],
  ],
  wanted: [
    [player, 'discover?show=wanted'],
    [player, `matches/${ids.short}/wanted`],
    [poster, `matches/${ids.short}/wanted`],
  ],
  draws: [
    [owner, `tournaments/${ids.open}/draw`],
    [player, `tournaments/${ids.knockout}?tab=knockout`],
    [player, `tournaments/${ids.league}?tab=league`],
  ],
  teams: [
    [captain, 'teams/form'],
    [captain, team],
    [player, 'join/patan_panthers'],
  ],
  matches: [
    [player, home],
    [captain, 'challenges'],
    [player, matchDetail],
  ],
  grounds: [
    [captain, 'grounds'],
    [captain, `grounds/${ids.ground}`],
    [owner, 'owner'],
  ],
  discover: [
    [captain, 'discover'],
    [captain, 'tournaments'],
    [captain, `chat/${ids.conversation}`],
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
