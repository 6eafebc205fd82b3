import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNTS = 'account:';

// One operation at a time, so that no write can land after the wipe that followed it.
let queue = Promise.resolve();
function inTurn(operation) {
  const result = queue.then(operation);
  queue = Promise.allSettled([result]);
  return result;
}

/** JSON values under a prefix. Once closed, it ignores whatever was still on its way. */
export function openStorage(prefix) {
  let open = true;
  const change = async (operation) => (open ? inTurn(operation) : undefined);
  return {
    read: async (key) => JSON.parse(await inTurn(() => AsyncStorage.getItem(prefix + key))),
    write: (key, value) => change(() => AsyncStorage.setItem(prefix + key, JSON.stringify(value))),
    remove: (key) => change(() => AsyncStorage.removeItem(prefix + key)),
    close() {
      open = false;
    },
  };
}

const prefixOf = (accountId) => `${ACCOUNTS}${accountId}:`;

export const openAccountStorage = (accountId) => openStorage(prefixOf(accountId));

/** Erases what every account has stored, but for `keptId`'s, if that is given. */
export const wipeAccounts = (keptId) =>
  inTurn(async () => {
    const isKept = (key) => keptId && key.startsWith(prefixOf(keptId));
    const stored = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(stored.filter((key) => key.startsWith(ACCOUNTS) && !isKept(key)));
  });

// The account whose session the server ended, and whose drafts wait for it. Any wipe forgets it.
const accounts = openStorage(ACCOUNTS);
export const readExpiredAccount = () => accounts.read('expired').catch(() => null);
export const noteExpiredAccount = (accountId) => accounts.write('expired', accountId);
