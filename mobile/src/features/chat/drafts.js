import { useState, useSyncExternalStore } from 'react';
import { currentAccount } from '../../api/session';

const EMPTY = { text: '', unsent: [] };

// A store outlives its screen, since a message may be acknowledged after the user has left.
const storesByAccount = new WeakMap();

function createStore(storage, key) {
  const listeners = new Set();
  let draft = null;

  function show(next) {
    draft = next;
    listeners.forEach((listener) => listener());
  }

  function restore(kept) {
    const { text, unsent } = kept ?? EMPTY;
    // Whatever was on its way when the app stopped has to be tried again.
    if (!draft) show({ text, unsent: unsent.map((entry) => ({ ...entry, failed: true })) });
  }
  storage.read(key).then(restore, () => restore(null));

  return {
    get: () => draft,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** `change(draft)` gives the fields to replace. A full phone still holds them in memory. */
    update(change) {
      show({ ...draft, ...change(draft) });
      Promise.allSettled([storage.write(key, draft)]);
    },
    clear() {
      show(EMPTY);
      Promise.allSettled([storage.remove(key)]);
    },
  };
}

/** What the user has typed in a conversation: `{text, unsent}`, or null until it has been read. */
export function draftStore(conversationId) {
  const account = currentAccount();
  if (!storesByAccount.has(account)) storesByAccount.set(account, {});
  const stores = storesByAccount.get(account);
  return (stores[conversationId] ??= createStore(account.storage, `chat:${conversationId}`));
}

/** `[value, update]` for the `text` or the `unsent`, so that typing does not redraw the messages. */
export function useDraft(conversationId, part) {
  const [store] = useState(() => draftStore(conversationId));
  return [useSyncExternalStore(store.subscribe, () => store.get()?.[part]), store.update];
}
