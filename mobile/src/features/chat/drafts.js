import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { keys } from '../../api/keys';
import { createOutbox } from '../../api/outbox';
import { perAccount } from '../../api/perAccount';
import { emit } from '../../api/socket';

const EMPTY = { text: '', unsent: [] };

// A store outlives its screen, since a message may be acknowledged after the user has left.
function createDraft({ storage, queryClient }, conversationId) {
  const key = `chat:${conversationId}`;
  const store = createStore(() => null);

  /** A full phone still holds the draft in memory. */
  function update(fields) {
    const draft = { ...EMPTY, ...store.getState(), ...fields };
    store.setState(draft);
    const isEmpty = draft.text === '' && draft.unsent.length === 0;
    return Promise.allSettled([isEmpty ? storage.remove(key) : storage.write(key, draft)]);
  }

  async function restore() {
    const kept = await storage.read(key).catch(() => null);
    store.setState((draft) => draft ?? kept ?? EMPTY);
    return store.getState().unsent;
  }

  const outbox = createOutbox({
    idOf: ({ clientId }) => clientId,
    storage: { read: restore, write: (unsent) => update({ unsent }) },
    keepsSent: true,
    send: ({ clientId, text }) =>
      emit('message:send', { conversationId, clientId, text }).catch((error) => {
        // A refusal often means that the conversation has closed, or is no longer the user's.
        queryClient.invalidateQueries({ queryKey: keys.conversation(conversationId) });
        throw error;
      }),
  });

  return {
    outbox,
    store,
    setText: (text) => update({ text }),
    clear() {
      for (const { id } of outbox.entries()) outbox.discard(id);
      update(EMPTY);
    },
  };
}

const storeOpener = perAccount((account) => {
  const stores = {};
  return (conversationId) => (stores[conversationId] ??= createDraft(account, conversationId));
});

/** What the user has typed in a conversation, and the `outbox` of what they have sent there. */
export const draftStore = (conversationId) => storeOpener()(conversationId);

/** `[text, setText]`. The text is undefined until it has been read. */
export function useDraft(conversationId) {
  const [{ store, setText }] = useState(() => draftStore(conversationId));
  return [useStore(store, (draft) => draft?.text), setText];
}

export function useHasDraft(conversationId) {
  const [{ store }] = useState(() => draftStore(conversationId));
  return useStore(store, (draft) => Boolean(draft?.text));
}
