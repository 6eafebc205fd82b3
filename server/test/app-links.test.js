import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { serverForTest, times } from './support/suite.js';

const fingerprint = (pair) => times(32, () => pair).join(':');

// Apple and Google take only a JSON reply, with no redirect and no token.
async function wellKnown({ url }, file) {
  const reply = await fetch(`${url}/.well-known/${file}`, { redirect: 'manual' });
  assert.equal(reply.status, 200);
  assert.match(reply.headers.get('content-type'), /^application\/json/);
  return reply.json();
}

test('the two files name the apps of the settings', async (t) => {
  const server = await serverForTest(t, {
    IOS_APP_ID: 'ABCDE12345.org.example.teams',
    ANDROID_APP_ID: 'org.example.teams',
    ANDROID_CERT_SHA256: `${fingerprint('1A')}, ${fingerprint('b2')}`,
  });
  assert.deepEqual(await wellKnown(server, 'apple-app-site-association'), {
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.org.example.teams'],
          components: [{ '/': '/t/*' }, { '/': '/app/*' }],
        },
      ],
    },
  });
  assert.deepEqual(await wellKnown(server, 'assetlinks.json'), [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.teams',
        sha256_cert_fingerprints: [fingerprint('1A'), fingerprint('B2')],
      },
    },
  ]);
});

test('with no settings no app may open the links', async (t) => {
  const server = await serverForTest(t);
  assert.deepEqual(await wellKnown(server, 'apple-app-site-association'), {
    applinks: { details: [] },
  });
  assert.deepEqual(await wellKnown(server, 'assetlinks.json'), []);
});

test('a setting that a phone would silently ignore stops the start', () => {
  const android = { ANDROID_APP_ID: 'org.example.teams', ANDROID_CERT_SHA256: fingerprint('1A') };
  const sha1 = fingerprint('1A').slice(0, 59);
  for (const [env, message] of [
    [{ IOS_APP_ID: 'org.example.teams' }, /IOS_APP_ID must be the team id and bundle id/],
    [{ ...android, ANDROID_APP_ID: 'teams' }, /ANDROID_APP_ID must be/],
    [{ ...android, ANDROID_CERT_SHA256: sha1 }, /ANDROID_CERT_SHA256 must be/],
    [{ ...android, ANDROID_CERT_SHA256: `${fingerprint('1A')},` }, /ANDROID_CERT_SHA256 must be/],
    [{ ...android, ANDROID_CERT_SHA256: '' }, /Set both/],
    [{ ...android, ANDROID_APP_ID: '' }, /Set both/],
  ]) {
    assert.throws(() => readConfig(env), message);
  }
});
