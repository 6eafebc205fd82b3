import { keys } from '../../api/keys';
import { draftStore } from './drafts';

// A conversation's messages are cached as pages, the latest page first and each oldest first.

export const inOrder = ({ pages }) => [...pages].reverse().flatMap((page) => page.items);

export const lastSeqOf = (messages) => messages.at(-1)?.seq ?? 0;

/** Each `seq` once, in order. A later list's copy wins. */
export function merged(...lists) {
  const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Adds those of the ordered `messages` that follow on, so that the cache never holds a gap. */
export function appendMessages(queryClient, id, messages) {
  queryClient.setQueryData(keys.messages(id), (held) => {
    if (!held) return undefined;
    const [latest, ...earlier] = held.pages;
    const items = [...latest.items];
    for (const message of messages) if (message.seq === lastSeqOf(items) + 1) items.push(message);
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

export function forgetConversation(queryClient, id) {
  queryClient.removeQueries({ queryKey: keys.messages(id) });
  // Emptied and not removed, so that an open screen keeps the refusal that it shows.
  const detail = queryClient.getQueryCache().find({ queryKey: keys.conversation(id) });
  detail?.setState({ data: undefined });
  updateListed(queryClient, id, null);
  draftStore(id).clear();
}

/** Forgets the conversations that were lost while they were closed. */
export function forgetAllBut(queryClient, conversations) {
  const kept = new Set(conversations.map(({ id }) => id));
  for (const [[, id]] of queryClient.getQueriesData({ queryKey: keys.anyMessages })) {
    if (!kept.has(id)) forgetConversation(queryClient, id);
  }
}
