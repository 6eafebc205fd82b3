import { useEffect } from 'react';
import { errorText } from '../../api/errors';
import { useOutbox } from '../../api/outbox';
import { newKey } from '../../api/write';
import { draftStore } from './drafts';

const asShown = ({ job: { clientId, text }, error }) => ({
  clientId,
  text,
  failed: Boolean(error),
  mustReword: error?.code === 'banned_word',
  reason: error && error.code !== 'interrupted' ? errorText(error) : null,
});

/**
 * The user's messages that the server has not confirmed, as `{clientId, text, failed, mustReword, reason}`.
 * Each keeps its `clientId` through every retry, so it cannot arrive twice.
 */
export function useUnsent(conversationId, { messages, receive }) {
  const [entries, outbox] = useOutbox(() => draftStore(conversationId).outbox);

  function send(text) {
    outbox.add({ clientId: newKey(), text });
    draftStore(conversationId).setText('');
  }

  /** Puts a message back in the box, above whatever has been typed since. */
  function edit({ clientId, text }) {
    const { store, setText } = draftStore(conversationId);
    setText([text, store.getState().text].filter(Boolean).join('\n'));
    outbox.discard(clientId);
  }

  // A message leaves the outbox once it is among the others, as one with a lost reply also will be.
  const hasArrived = ({ id }) => messages.some(({ clientId }) => clientId === id);
  const arrived = entries.find(hasArrived);
  useEffect(() => {
    if (arrived) outbox.discard(arrived.id);
  }, [outbox, arrived]);
  useEffect(() => {
    for (const { reply } of entries) if (reply) receive(reply.message);
  }, [entries, receive]);

  return {
    unsent: entries.filter((entry) => !hasArrived(entry)).map(asShown),
    send,
    edit,
    retry: ({ clientId }) => outbox.retry(clientId),
    discard: ({ clientId }) => outbox.discard(clientId),
  };
}
