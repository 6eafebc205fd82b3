import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

async function ask(team, displayName) {
  const person = await app.user({ displayName });
  await person.post('/teams/join', { username: team.username });
  return `${displayName} asked to join ${team.name}`;
}

async function openHome(person, { beforeLoad, ...options } = {}) {
  const page = await app.open(person, 'about:blank', options);
  if (beforeLoad) await page.addInitScript(beforeLoad);
  await page.goto('');
  await control(page, /^Notifications/).waitFor();
  await app.untilListening(person);
  return page;
}

test('a captain hears of a request, and the player of the approval', async () => {
  const team = await app.team({ name: 'Thamel Tigers' });
  const dipak = await app.user({ displayName: 'Dipak' });
  const [captain, player] = await Promise.all([openHome(team.captain), openHome(dipak)]);

  await dipak.post('/teams/join', { username: team.username });
  await tap(captain, 'Dipak asked to join Thamel Tigers');
  await tap(captain, 'Approve Dipak');

  await tap(player, 'Dismiss');
  await tap(player, 'Notifications, 1');
  await see(player, 'You are in! Welcome to Thamel Tigers');
  await tap(player, 'Mark all as read');
  await tap(player, 'Back');
  await control(player, 'Notifications').waitFor();
});

test('a pop-up leaves by itself, and the app catches up after being offline', async () => {
  const team = await app.team();
  const page = await openHome(team.captain);
  const sentence = await ask(team, 'Hema');
  await see(page, sentence);
  await seeNo(page, sentence);

  await page.context().setOffline(true);
  await ask(team, 'Gita');
  await page.context().setOffline(false);
  await control(page, 'Notifications, 2').waitFor();
  await control(page, 'Teams, 2', 'tab').waitFor();
});

test('a hidden tab raises a browser notification, whose press opens the subject', async () => {
  const team = await app.team();
  const page = await openHome(team.captain, { permissions: ['notifications'] });
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  });
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const show = registration.showNotification.bind(registration);
    registration.showNotification = (...args) => show(...args).then(() => (window.raised = true));
  });
  const sentence = await ask(team, 'Hema');
  // Chromium can forget a notification that is asked after while it is still being raised.
  await page.waitForFunction(() => window.raised);
  const [worker] = page.context().serviceWorkers();

  const body = await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
    return notification.body;
  });
  assert.equal(body, sentence);
  await control(page, 'Approve Hema').waitFor();
});

test('a browser with no notifications still has the pop-up and the inbox', async () => {
  const team = await app.team();
  const page = await openHome(team.captain, {
    beforeLoad: () => {
      delete window.Notification;
      delete Navigator.prototype.serviceWorker;
    },
  });
  const sentence = await ask(team, 'Hema');
  await tap(page, 'Dismiss');
  await tap(page, 'Notifications, 1');
  await see(page, sentence);
  assert.equal(await control(page, 'Turn on alerts').count(), 0);
});
