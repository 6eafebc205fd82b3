import { unsubscribePath } from '../../src/features/delivery/unsubscribe.js';
import { asForm, quarters } from '../support/pictures.js';
import { CALLERS, SIGNED_IN, WITH_PROFILE } from './scene.js';

const picture = await quarters(30, 30).png().toBuffer();
const open = (path) => ({ [`GET ${path}`]: [CALLERS, () => [path]] });
const mine = (method, path) => ({ [`${method} ${path}`]: [WITH_PROFILE, () => [path]] });

async function leaver({ app }) {
  const { id, contact } = await app.user();
  await app.anonymous.post('/auth/request-code', { contact });
  return { contact, code: app.codeFor(contact), accountId: id };
}
const unsubscribing = [CALLERS, (s) => [unsubscribePath(s.app.context.keys, s.teammate.id)]];

export const accountRoutes = {
  ...open('/health'),
  ...open('/config'),
  ...open('/places'),
  ...open('/openapi.json'),
  ...open('/.well-known/apple-app-site-association'),
  ...open('/.well-known/assetlinks.json'),
  'GET /images/:name/preview': [
    CALLERS,
    async (s) => [`${(await s.teammate.put('/me/avatar', asForm(picture))).avatarUrl}/preview`],
  ],
  'GET /images/:name': [
    CALLERS,
    async (s) => [(await s.teammate.put('/me/avatar', asForm(picture))).avatarUrl],
  ],

  'POST /auth/request-code': [
    CALLERS,
    (s) => ['/auth/request-code', { contact: s.teammate.contact }],
  ],
  'POST /auth/verify': [
    CALLERS,
    async ({ app, teammate: { contact } }) => {
      await app.anonymous.post('/auth/request-code', { contact });
      return ['/auth/verify', { contact, code: app.codeFor(contact) }];
    },
  ],
  ...open('/terms'),
  ...open('/privacy'),
  ...open('/delete-account'),
  'POST /delete-account': [CALLERS, (s) => ['/delete-account', { contact: s.teammate.contact }]],
  'POST /delete-account/review': [
    CALLERS,
    async (s) => ['/delete-account/review', await leaver(s)],
  ],
  'POST /delete-account/confirm': [
    CALLERS,
    async (s) => ['/delete-account/confirm', await leaver(s)],
  ],
  ...mine('POST', '/me/agreement'),
  'POST /auth/renew': [SIGNED_IN, () => ['/auth/renew']],
  'POST /auth/sign-out': [SIGNED_IN, () => ['/auth/sign-out']],

  ...mine('GET', '/me'),
  'PUT /me': [SIGNED_IN, (s) => ['/me', { ...s.teammate, username: `${s.teammate.username}x` }]],
  'PATCH /me': [WITH_PROFILE, () => ['/me', { skill: 'advanced' }]],
  'PUT /me/avatar': [WITH_PROFILE, () => ['/me/avatar', asForm(picture)]],
  ...mine('DELETE', '/me/avatar'),
  'GET /usernames/:username': [SIGNED_IN, () => ['/usernames/anything']],
  ...mine('GET', '/me/requests'),
  ...mine('GET', '/me/blocked'),
  'PUT /me/blocked/:userId': [WITH_PROFILE, (s) => [`/me/blocked/${s.teammate.id}`]],
  'DELETE /me/blocked/:userId': [WITH_PROFILE, (s) => [`/me/blocked/${s.teammate.id}`]],
  ...mine('GET', '/home'),
  'PATCH /me/notifications': [WITH_PROFILE, () => ['/me/notifications', { chat: false }]],
  'GET /unsubscribe/:userId/:signature': unsubscribing,
  'POST /unsubscribe/:userId/:signature': unsubscribing,
  ...mine('GET', '/me/deletion'),
  'DELETE /me': [SIGNED_IN, () => ['/me']],
  ...mine('GET', '/players'),
  'GET /players/:id': [WITH_PROFILE, (s) => [`/players/${s.teammate.id}`]],
  ...mine('GET', '/search'),
  'POST /reports': [
    WITH_PROFILE,
    (s) => ['/reports', { kind: 'team', id: s.team.id, reason: 'An insulting name' }],
  ],

  ...mine('GET', '/notifications'),
  ...mine('POST', '/notifications/read'),
  'POST /notifications/:id/read': [
    ['player'],
    async (s) => [`/notifications/${(await s.app.notices(s.callers.player))[0].id}/read`],
  ],
};
