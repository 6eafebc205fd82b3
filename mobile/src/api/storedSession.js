import { jwtDecode } from 'jwt-decode';
import { SECOND } from '#rules/time.js';
import { readToken, saveToken } from '../services/tokenStore';
import { isDueForRenewal, send } from './client';

// After a press on a notification's button, iOS has 15 seconds to start the app, send and report.
const TIMEOUT = 8 * SECOND;

const accountIdOf = (token) => token && jwtDecode(token).sub;

/**
 * The keychain's session, for work with no screen, or null. It leaves the app's own session alone,
 * which may start or end meanwhile, so ask `isCurrent` before showing anything. It throws while the
 * keychain is locked, as it is from a restart until the first unlock.
 */
export async function readStoredSession() {
  const token = await readToken();
  if (!token) return null;
  const accountId = accountIdOf(token);
  const request = (config) => send({ ...config, timeout: TIMEOUT }, { token });
  return {
    accountId,
    request,
    isCurrent: async () => accountIdOf(await readToken()) === accountId,
    /** Keeps someone signed in who only ever answers from notifications. */
    async renewIfDue() {
      if (!isDueForRenewal(token)) return;
      const renewed = await request({ method: 'post', url: '/auth/renew' });
      if ((await readToken()) === token) await saveToken(renewed.token);
    },
  };
}
