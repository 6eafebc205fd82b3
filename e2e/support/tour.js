import assert from 'node:assert/strict';
import { quarters } from '../../server/test/support/pictures.js';
import { fill, see, tap } from './steps.js';

const press = (name, role) => (page) => tap(page, name, role);
const sheet = (name, role) => async (page) => {
  await tap(page, name, role);
  await page.getByRole('dialog').last().waitFor();
};
const instead = (step) => async (page) => {
  await tap(page, 'Close');
  await step(page);
};
const type = (label, value, result) => async (page) => {
  await fill(page, label, value);
  await see(page, result);
};
async function askForCode(page) {
  await fill(page, 'E-mail or phone number', 'visitor@example.com');
  await tap(page, 'Send code');
  await see(page, 'Enter your code');
}
async function pickPhoto(page) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  const buffer = await quarters(120, 120).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer });
  await see(page, 'Use photo');
}
const tabs = (...names) => names.map((name) => press(new RegExp(`^${name}`), 'tab'));

/**
 * Every screen of the demo, by who looks at it. A stop is `[route, path, ...steps]`, and each step
 * leads on to one more thing to look at. `:name` in a path stands for one of the demo's ids.
 */
export const TOUR = {
  stranger: [
    ['SignIn', '', press('Send code'), askForCode],
    ['SharePage', '/t/ktm_kings'],
    ['TournamentPage', '/c/:league'],
    ['AnswerPage', '/m/:link'],
    ['AnswerPage', '/m/:link?as=:name'],
  ],
  unnamed: [['ProfileSetup', '', sheet(/^City/)]],
  newcomer: [
    ['Home', ''],
    ['Teams', 'teams'],
    ['JoinTeam', 'join/ktm_kings'],
    ['Wanted', 'matches/:short/wanted', sheet('Offer to play')],
    ['TeamForm', 'teams/form', press('Create team')],
    ['Inbox', 'notifications'],
  ],
  player: [
    ['Home', ''],
    ['MatchDetail', 'matches/:match'],
    ['Discover', 'discover', ...tabs('Players', 'Wanted'), sheet(/^Sport/)],
    ['Player', 'players/:captain'],
    ['Search', 'search', type(/^Search teams/, 'b', 'Boudha Yetis'), sheet(/^City/)],
    ['Grounds', 'grounds', sheet(/^When/)],
    ['GroundDetail', 'grounds/:ground', press('Tomorrow', 'radio')],
    ['Tournaments', 'tournaments', ...tabs('Completed')],
    ['TournamentDetail', 'tournaments/:won'],
    ['TournamentDetail', 'tournaments/:league', ...tabs('Fixtures', 'Table'), sheet('Share')],
    ['TournamentDetail', 'tournaments/:open'],
    ['MatchHistory', 'teams/:team/matches'],
    ['EditProfile', 'settings/profile'],
  ],
  captain: [
    ['Home', ''],
    ['Teams', 'teams'],
    ['TeamDetail', 'teams/:team', sheet(/^Invite/), instead(sheet(/Manage Chiran/))],
    ['TeamDetail', 'teams/:team', sheet(/^Invite/), sheet(/^Invite by username/), press('Find')],
    ['TeamDetail', 'teams/:team', ...tabs('Matches', 'Requests', 'Roster'), sheet('Leave team')],
    [
      'TeamDetail',
      'teams/:team',
      sheet(/^Add players by name/),
      type('Names', 'Saturday\n1. Chiran\n2. Zopa', 'Add 1 player'),
    ],
    ['TeamDetail', 'teams/:rival'],
    ['TeamForm', 'teams/form/:team', sheet(/logo/), pickPhoto],
    ['Challenges', 'challenges'],
    [
      'NewMatch',
      'matches/new',
      press('Type a name', 'radio'),
      press('Every week', 'switch'),
      press('A team on the app', 'radio'),
    ],
    [
      'ChallengeComposer',
      'challenges/new',
      sheet('Browse listed grounds'),
      instead(sheet('Pick a recent or nearby team')),
    ],
    ['ChallengeDetail', 'challenges/:challenge', sheet(/^Counter/)],
    [
      'MatchDetail',
      'matches/:match',
      sheet('Share'),
      instead(sheet('Add a note')),
      instead(sheet('Add to calendar')),
      instead(sheet(/^Cancel match/)),
    ],
    [
      'MatchDetail',
      'matches/:played',
      sheet('Report a different result'),
      instead(sheet(/^Rate /)),
    ],
    ['BookingConfirm', 'grounds/:ground/book?startAt=:slot'],
    ['MyBookings', 'bookings', ...tabs('Cancelled')],
    ['BookingDetail', 'bookings/:booking', press('Cancel booking')],
    ['Conversations', 'chat'],
    ['Conversation', 'chat/:conversation'],
    ['Inbox', 'notifications'],
    ['Settings', 'settings', sheet(/^Calendar/)],
    ['Help', 'settings/help'],
    ['BlockedPeople', 'settings/blocked'],
    ['DeleteAccount', 'settings/delete'],
  ],
  poster: [['Wanted', 'matches/:short/wanted', sheet('Edit post')]],
  owner: [
    ['Home', ''],
    ['OwnerConsole', 'owner', ...tabs('Grounds', 'Tournaments')],
    [
      'OwnerConsole',
      'owner',
      press('Next day'),
      sheet(/^Free.*10:00–.*Sallaghari/),
      instead(sheet(/^Blocked.*15:00/)),
    ],
    ['OwnerConsole', 'owner', press('Previous day')],
    ['OwnerTotals', 'owner/totals', ...tabs('Day', 'Month')],
    ['OwnerGround', 'owner/grounds/:ground'],
    ['GroundForm', 'owner/ground-form/:ground', sheet('Add a price band')],
    ['BookingDetail', 'bookings/:booking', sheet('Cancel booking')],
    ['TournamentForm', 'owner/tournament-form'],
    ['TournamentDetail', 'tournaments/:open'],
    ['MakeDraw', 'tournaments/:open/draw', press('Seeded', 'radio'), press('Preview the draw')],
    ['TournamentDetail', 'tournaments/:knockout', ...tabs('Bracket'), sheet(/^Tinkune United/)],
    ['TournamentDetail', 'tournaments/:undecided', sheet('Set winner')],
  ],
};

/** Waits until the screen has a heading, and its data and fonts have come. */
async function settle(page) {
  await page.getByRole('heading').first().waitFor();
  const busy = page.locator('[role=progressbar], [aria-busy=true]').filter({ visible: true });
  await busy.first().waitFor({ state: 'hidden' });
  await page.evaluate('document.fonts.ready.then(() => null)');
}

/** Goes to a stop and calls `look(number)` there, and again after each step. */
export async function visit(page, app, [, path, ...steps], look) {
  const ids = { ...app.ids, slot: app.at(3, '18:00') };
  const address = path.replace(/:(\w+)/g, (_, name) => ids[name]);
  await page.goto(address);
  await settle(page);
  // The app answers a link that it does not know by showing Home.
  assert.ok(decodeURIComponent(page.url()).endsWith(address), `${address} led to ${page.url()}`);
  for (const [number, step] of [() => {}, ...steps].entries()) {
    await step(page);
    await settle(page);
    await look(number);
  }
}
