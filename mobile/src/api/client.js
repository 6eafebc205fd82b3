import axios from 'axios';
import { jwtDecode } from 'jwt-decode';
import { REQUEST_TIMEOUT, SIGN_IN } from '#rules/limits.js';
import { SECOND, plus, toInstant } from '#rules/time.js';
import { SERVER_URL } from '../services/buildSettings';
import { serverNow, syncClock } from '../utils/clock';
import { ApiError, toApiError } from './errors';
import { currentAccount, endSession, replaceToken } from './session';

export const http = axios.create({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT,
  transitional: { clarifyTimeoutError: true },
});

const TRIES_WHEN_BUSY = 3;

/** The spread keeps those who were turned away together from coming back together. */
const waitAbout = (seconds) =>
  new Promise((resolve) => setTimeout(resolve, seconds * SECOND * (1 + Math.random())));

/** As `request`, with no check that the account is the one on screen. */
export async function send(config, account, tries = 1) {
  const headers = { ...config.headers, Authorization: account ? `Bearer ${account.token}` : null };
  const sentAt = Date.now();
  const readTime = (reply) => syncClock(reply?.headers?.['server-time'], sentAt);
  try {
    const reply = await http.request({ ...config, headers });
    readTime(reply);
    return reply.data;
  } catch (failure) {
    readTime(failure.response);
    const error = toApiError(failure);
    // The server did nothing with such a request, so even a write is safe to send again.
    if (error.code === 'overloaded' && tries < TRIES_WHEN_BUSY) {
      await waitAbout(error.params.seconds);
      return send(config, account, tries + 1);
    }
    if (error.status === 401 && account && account === currentAccount()) {
      await endSession({ expired: true });
    }
    throw error;
  }
}

export function isDueForRenewal(token) {
  const expiresAt = toInstant(jwtDecode(token).exp * SECOND);
  return expiresAt < plus(serverNow(), SIGN_IN.tokenLifetime - SIGN_IN.renewAfter);
}

async function renew(account) {
  account.renewing = true;
  const { token } = await send({ method: 'post', url: '/auth/renew' }, account);
  await replaceToken(account, token);
}

function assertCurrent(account) {
  if (account !== currentAccount()) throw new ApiError({ status: 401, code: 'signed_out' });
}

/** Sends an axios request as `account`, and gives the reply's body or throws an `ApiError`. */
export async function request(config, account = currentAccount()) {
  assertCurrent(account);
  const body = await send(config, account);
  assertCurrent(account);
  if (account && !account.renewing && isDueForRenewal(account.token)) {
    // The old token still works, so a failure just leaves renewal to the next request.
    Promise.allSettled([renew(account)]).then(() => (account.renewing = false));
  }
  return body;
}

/** For the routes that need no token, whose replies hold whoever is signed in. */
export const publicRequest = (config) => send(config, null);

/** The device forgets the account at once, whether or not the server can be told. */
export async function signOut() {
  Promise.allSettled([send({ method: 'post', url: '/auth/sign-out' }, currentAccount())]);
  await endSession();
}
