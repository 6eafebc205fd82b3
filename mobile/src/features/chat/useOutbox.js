import { useEffect, useEffectEvent } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { errorText } from '../../api/errors';
import { keys } from '../../api/keys';
import { emit } from '../../api/socket';
import { newKey } from '../../api/write';
import { useDraft } from './drafts';

/**
 * The user's messages that the server has not confirmed, as `{clientId, text, failed?, reason?}`.
 * Each keeps its `clientId` through every retry, so it cannot arrive twice.
 */
export function useOutbox(conversationId, { messages, receive }) {
  const queryClient = useQueryClient();
  const [entries = [], update] = useDraft(conversationId, 'unsent');

  const replace = ({ clientId }, ...replacement) =>
    update(({ unsent }) => ({
      unsent: unsent.flatMap((entry) => (entry.clientId === clientId ? replacement : entry)),
    }));
  const discard = (entry) => replace(entry);

  async function deliver({ clientId, text }) {
    const entry = { clientId, text };
    replace(entry, entry);
    try {
      receive((await emit('message:send', { conversationId, ...entry })).message);
      discard(entry);
    } catch (error) {
      replace(entry, { ...entry, failed: true, reason: errorText(error) });
      // A refusal often means that the conversation has closed, or is no longer the user's.
      queryClient.invalidateQueries({ queryKey: keys.conversation(conversationId) });
    }
  }

  function send(text) {
    const entry = { clientId: newKey(), text };
    update(({ unsent }) => ({ text: '', unsent: [...unsent, entry] }));
    deliver(entry);
  }

  // A message whose acknowledgement was lost turns up among the others.
  const hasArrived = (entry) => messages.some(({ clientId }) => clientId === entry.clientId);
  const arrived = entries.find(hasArrived);
  const confirm = useEffectEvent(discard);
  useEffect(() => {
    if (arrived) confirm(arrived);
  }, [arrived]);

  return { unsent: entries.filter((entry) => !hasArrived(entry)), send, retry: deliver, discard };
}
