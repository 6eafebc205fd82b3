import { randomUUID } from 'node:crypto';
import { TokenError, createSigner, createVerifier } from 'fast-jwt';
import { SIGN_IN } from '#rules/limits.js';
import { SECOND, minus, plus } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';

const ALGORITHM = 'HS256';
const seconds = (instant) => Math.floor(Date.parse(instant) / SECOND);
const expiryFrom = (now) => plus(now, SIGN_IN.tokenLifetime);

const findSession = prepared((db, { id }) =>
  db('sessions')
    .leftJoin('users', 'users.id', 'sessions.accountId')
    .where('sessions.id', id)
    .select('sessions.id', 'sessions.accountId as userId', 'users.role'),
);

/** A token names a session and carries no roles: every request looks the session up. */
export function signToken({ keys }, { id, userId }, now) {
  const sign = createSigner({ key: keys.signing, algorithm: ALGORITHM });
  return sign({ sid: id, sub: userId, iat: seconds(now), exp: seconds(expiryFrom(now)) });
}

/** `identify(token)` gives `{ id, userId, role, expiresAt }`, or null. No role means no profile. */
export function createIdentify({ db, clock, keys }) {
  // Expiry is checked below, against the clock that decides every other deadline.
  const options = { key: keys.signing, algorithms: [ALGORITHM], ignoreExpiration: true };
  const verify = createVerifier(options);
  return async (token) => {
    let claims;
    try {
      claims = verify(token);
    } catch (error) {
      if (error instanceof TokenError) return null;
      throw error;
    }
    if (claims.exp <= seconds(clock.now())) return null;
    const [session] = await findSession(db, { id: claims.sid });
    return session ? { ...session, expiresAt: claims.exp * SECOND } : null;
  };
}

export async function openSession({ db, now }, userId, retryHash = null) {
  const id = randomUUID();
  await db('sessions').insert({
    id,
    accountId: userId,
    openedAt: now,
    expiresAt: expiryFrom(now),
    retryHash,
  });
  return { id, userId };
}

/** The session that this same try opened, for as long as a code lasts and unless it has ended. */
export const findRetriedSession = ({ db, now }, retryHash) =>
  db('sessions')
    .where({ retryHash })
    .where('openedAt', '>', minus(now, SIGN_IN.codeLifetime))
    .first('id', 'accountId as userId');

export const extendSession = ({ db, now }, id) =>
  db('sessions')
    .where({ id })
    .update({ expiresAt: expiryFrom(now) });

/** Ends the sessions that match, with their sockets. */
export async function endSessions(work, where) {
  const ids = await work.db('sessions').where(where).pluck('id');
  await work.db('sessions').whereIn('id', ids).delete();
  for (const id of ids) work.emit('sessionEnded', id);
}
