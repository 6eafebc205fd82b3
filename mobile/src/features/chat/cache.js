import { keys } from '../../api/keys';
import { Notifier } from '../../services/notifier';
import { topicOf } from '../notices/chatNotice';
import { draftStore } from './drafts';

// A conversation's messages are cached as pages, the latest page first and each oldest first.

export const inOrder = ({ pages }) => [...pages].reverse().flatMap((page) => page.items);

export const lastSeqOf = (messages) => messages.at(-1)?.seq ?? 0;

/** Each `seq` once, in order. A later list's copy wins. */
export function merged(...lists) {
  const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/**
 * Adds those of the ordered `messages` that follow on, so that the cache never lacks one. The
 * server's own list may skip numbers, which are those of blocked people: say `isWhole` for it.
 */
export function appendMessages(queryClient, id, messages, { isWhole = false } = {}) {
  queryClient.setQueryData(keys.messages(id), (held) => {
    if (!held) return undefined;
    const [latest, ...earlier] = held.pages;
    const items = [...latest.items];
    for (const message of messages) {
      const step = message.seq - lastSeqOf(items);
      if (step === 1 || (isWhole && step > 1)) items.push(message);
    }
    return { ...held, pages: [{ ...latest, items }, ...earlier] };
  });
}

/** A refetch reads every page held, so a long scroll back would slow each later visit. */
export function keepLatestPage(queryClient, id) {
  queryClient.setQueryData(keys.messages(id), (held) =>
    held?.pages.length > 1
      ? { pages: held.pages.slice(0, 1), pageParams: held.pageParams.slice(0, 1) }
      : undefined,
  );
}

/** Replaces the list's copy of a conversation or, with null, drops it. */
export function updateListed(queryClient, id, conversation) {
  const update = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === id ? conversation : item)).filter(Boolean),
  });
  queryClient.setQueryData(
    keys.conversationList,
    (list) => list && { ...list, pages: list.pages.map(update) },
  );
}

/** Every conversation of which the device has a copy, in the list or by itself. */
export const heldConversations = (queryClient) =>
  queryClient
    .getQueriesData({ queryKey: keys.conversations })
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? data ?? []);

export function forgetConversation(queryClient, id) {
  queryClient.removeQueries({ queryKey: keys.messages(id) });
  // Emptied and not removed, so that an open screen keeps the refusal that it shows.
  const detail = queryClient.getQueryCache().find({ queryKey: keys.conversation(id) });
  detail?.setState({ data: undefined });
  updateListed(queryClient, id, null);
  draftStore(id).clear();
  Notifier.dismiss(topicOf(id));
}
