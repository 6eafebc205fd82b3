import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linksIn, mailingScene } from './support/mailing.js';

/** A player who has been mailed a reminder, and the `link` in its unsubscribe header. */
async function reminded(t) {
  const scene = await mailingScene(t);
  const { app, team, captain, player, mailsTo } = scene;
  await captain.post(`/matches/${(await app.ownMatch(team)).id}/remind`);
  await app.sendMail();
  const [message] = mailsTo(player);
  return { ...scene, message, link: /^List-Unsubscribe: <(.+)>/m.exec(message.raw)[1] };
}

const mutedBy = (app, { id }) => app.db('users').where({ id }).pluck('muted');

for (const Form of [URLSearchParams, FormData]) {
  test(`one click, sent as ${Form.name}, stops notices and not sign-in codes`, async (t) => {
    const { app, team, player, mailsTo, message, link } = await reminded(t);
    assert.match(message.raw, /^List-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m);
    await player.patch('/me/notifications', { chat: false });
    const body = new Form();
    body.set('List-Unsubscribe', 'One-Click');
    for (const attempt of ['first', 'repeated']) {
      const reply = await fetch(link, { method: 'POST', body, redirect: 'manual' });
      assert.equal(reply.status, 200, attempt);
    }
    assert.deepEqual(await mutedBy(app, player), ['chat,email']);
    assert.match(await (await fetch(link)).text(), /E-mails are off/);

    await app.ownMatch(team, { startAt: app.at(3, '07:00') });
    await app.sendMail();
    await app.anonymous.post('/auth/request-code', { contact: player.contact });
    assert.equal(mailsTo(player).length, 2);
    assert.doesNotMatch(mailsTo(player)[1].raw, /List-Unsubscribe/);
  });
}

test('a scanner that follows every link, and every link on those pages, changes nothing', async (t) => {
  const { app, message, link } = await reminded(t);
  const tables = ['users', 'availability', 'matches', 'match_events', 'memberships', 'notices'];
  const stored = () => Promise.all(tables.map((table) => app.db(table)));
  const before = await stored();
  const found = new Set([link, ...linksIn(message.text), ...linksIn(message.html)]);
  const inMail = found.size;
  for (const url of found) {
    await fetch(url, { method: 'HEAD' });
    const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
    for (const [, target] of page.matchAll(/<(?:a|form)\s[^>]*?(?:href|action)="([^"]*)"/g)) {
      const next = new URL(target.replaceAll('&amp;', '&'), url);
      if (next.origin === app.url) found.add(next.href);
    }
  }
  assert.ok(found.size > inMail);
  assert.deepEqual(await stored(), before);
});

test('a link unsubscribes nobody else, and ends with its account', async (t) => {
  const { app, captain, player, link } = await reminded(t);
  const post = async (url) => (await fetch(url, { method: 'POST' })).status;
  for (const wrong of [
    link.replace(player.id, captain.id),
    link.slice(0, -1),
    `${link.slice(0, -1)}é`,
  ]) {
    assert.equal(await post(wrong), 404);
  }
  assert.deepEqual([await mutedBy(app, captain), await mutedBy(app, player)], [[''], ['']]);
  await player.delete('/me');
  assert.equal(await post(link), 404);
});
