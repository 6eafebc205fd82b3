import { useSyncExternalStore } from 'react';
import { jwtDecode } from 'jwt-decode';
import { wipePhotoFiles } from '../services/compressor';
import { clearToken, readToken, saveToken } from '../services/tokenStore';
import { createQueryClient, persistCache, removeCache } from './cache';
import { keys } from './keys';
import {
  noteExpiredAccount,
  openAccountStorage,
  readExpiredAccount,
  wipeAccounts,
} from './storage';

// An `account` is one signed-in stretch, with a cache and storage of its own. A reply that comes
// late can reach only the account that asked for it.
let session = { account: null, expired: false };
const listeners = new Set();

function publish(next) {
  session.account?.close();
  session = { account: null, expired: false, ...next };
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function openAccount(token) {
  const id = jwtDecode(token).sub;
  const storage = openAccountStorage(id);
  const queryClient = createQueryClient();
  return { id, token, storage, queryClient, close: await persistCache(queryClient, storage) };
}

const wipeDevice = () => Promise.all([wipeAccounts(), wipePhotoFiles()]);

/** Drafts and their pictures exist nowhere else, so they stay. The copy of the server's data goes. */
const keepOnlyDrafts = (id) =>
  Promise.all([removeCache(openAccountStorage(id)), noteExpiredAccount(id)]);

export const currentAccount = () => session.account;

/**
 * `{account, expired, deleted}`. `expired` says that the server ended the last session, not the
 * user, and `deleted` that it did so because they deleted the account.
 */
export const useSession = () => useSyncExternalStore(subscribe, () => session);

/** `{read, write, remove}` for drafts and the like. Sign-out wipes it, as does anyone else's sign-in. */
export const useAccountStorage = () => useSession().account?.storage;

/** Carries on with the stored token, without the network. */
export async function resumeSession() {
  const token = await readToken();
  if (token) publish({ account: await openAccount(token) });
  else if (await readExpiredAccount()) publish({ expired: true });
  else await wipeAccounts();
}

/** Lets go of the session in memory, and leaves what is stored for the next start. */
export const suspendSession = () => publish();

export async function beginSession({ token, user }) {
  const expiredId = await readExpiredAccount();
  await (expiredId === jwtDecode(token).sub ? wipeAccounts(expiredId) : wipeDevice());
  await saveToken(token);
  const account = await openAccount(token);
  account.queryClient.setQueryData(keys.me, user);
  publish({ account });
}

export async function replaceToken(account, token) {
  if (account !== session.account) return;
  account.token = token;
  await saveToken(token);
}

export async function endSession({ expired = false } = {}) {
  const { account } = session;
  if (!account) return;
  const deleted = expired && account.deleting;
  publish(deleted ? { deleted: true } : { expired });
  await Promise.all([
    clearToken(),
    expired && !deleted ? keepOnlyDrafts(account.id) : wipeDevice(),
  ]);
}
