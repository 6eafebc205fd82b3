import { currentAccount } from './session';

/** Gives a function that returns the signed-in account's own `create(account)`, made at first use. */
export function perAccount(create) {
  const made = new WeakMap();
  return () => {
    const account = currentAccount();
    if (account && !made.has(account)) made.set(account, create(account));
    return made.get(account);
  };
}
