import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { wipePhotoFiles } from '../services/compressor';
import { wipeCsvFiles } from '../services/saveFile';
import { clearToken, readToken, saveToken } from '../services/tokenStore';
import { createQueryClient, persistCache, removeCache } from './cache';
import { keys } from './keys';
import {
  noteExpiredAccount,
  openAccountStorage,
  readExpiredAccount,
  wipeAccounts,
} from './storage';

const SIGNED_OUT = { account: null, expired: false, deleted: false };

/**
 * An `account` is one signed-in stretch, with a cache and storage of its own. A reply that comes
 * late can reach only the account that asked for it. `expired` says that the server ended the last
 * session, not the user, and `deleted` that it did so because they deleted the account.
 */
export const useSession = create(() => SIGNED_OUT);

export const currentAccount = () => useSession.getState().account;

function setSession(next) {
  currentAccount()?.close();
  useSession.setState({ ...SIGNED_OUT, ...next });
}

async function openAccount(token) {
  const id = jwtDecode(token).sub;
  const storage = openAccountStorage(id);
  const queryClient = createQueryClient();
  return { id, token, storage, queryClient, close: await persistCache(queryClient, storage) };
}

const wipeDevice = () => Promise.all([wipeAccounts(), wipePhotoFiles(), wipeCsvFiles()]);

/** Drafts and their pictures exist nowhere else, so they stay. The copy of the server's data goes. */
const keepOnlyDrafts = (id) =>
  Promise.all([removeCache(openAccountStorage(id)), noteExpiredAccount(id)]);

/** `{read, write, remove}` for drafts and the like. Sign-out wipes it, as does anyone else's sign-in. */
export const useAccountStorage = () => useSession().account?.storage;

/** Carries on with the stored token, without the network. */
export async function resumeSession() {
  const token = await readToken();
  if (token) setSession({ account: await openAccount(token) });
  else if (await readExpiredAccount()) setSession({ expired: true });
  else await wipeAccounts();
}

/** Lets go of the session in memory, and leaves what is stored for the next start. */
export const suspendSession = () => setSession();

export async function beginSession({ token, user }) {
  const expiredId = await readExpiredAccount();
  await (expiredId === jwtDecode(token).sub ? wipeAccounts(expiredId) : wipeDevice());
  await saveToken(token);
  const account = await openAccount(token);
  account.queryClient.setQueryData(keys.me, user);
  setSession({ account });
}

export async function replaceToken(account, token) {
  if (account !== currentAccount()) return;
  account.token = token;
  await saveToken(token);
}

export async function endSession({ expired = false } = {}) {
  const account = currentAccount();
  if (!account) return;
  const deleted = expired && account.deleting;
  setSession(deleted ? { deleted: true } : { expired });
  await Promise.all([
    clearToken(),
    expired && !deleted ? keepOnlyDrafts(account.id) : wipeDevice(),
  ]);
}
