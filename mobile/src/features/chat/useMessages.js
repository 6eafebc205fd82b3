import { useCallback, useEffect, useMemo, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { request } from '../../api/client';
import { keys } from '../../api/keys';
import { usePagedRead } from '../../api/read';
import { emit, useConnected, useSocketEvent } from '../../api/socket';
import { appendMessages, inOrder, keepLatestPage, lastSeqOf, merged } from './cache';

/** A conversation's `messages`, each once and in order. `receive(message)` adds one. */
export function useMessages(id) {
  const queryClient = useQueryClient();
  const url = `/conversations/${id}/messages`;
  const inFront = useIsFocused();
  const query = usePagedRead(keys.messages(id), url, { select: inOrder, subscribed: inFront });
  const held = query.data;
  const heldSeq = lastSeqOf(held ?? []);
  const connected = useConnected();
  const settled = inFront && query.isSuccess && query.fetchStatus === 'idle';

  // Arrivals wait here while a fetch could overwrite them, or an earlier message is missing.
  const [waiting, setWaiting] = useState([]);
  const [joinedSeq, setJoinedSeq] = useState(0);
  const receive = useCallback((message) => setWaiting((some) => merged(some, [message])), []);

  useSocketEvent('message:new', (message) => message.conversationId === id && receive(message));
  // What waits may have been erased or hidden since. The refetch that follows brings the rest.
  useSocketEvent('changed', (change) => {
    if (change.kind === 'blocked' || (change.kind === 'messages' && change.id === id))
      setWaiting([]);
  });

  useEffect(() => {
    if (!connected || !inFront) return;
    emit('conversation:join', { conversationId: id }).then(
      ({ lastSeq }) => setJoinedSeq(lastSeq),
      () => queryClient.invalidateQueries({ queryKey: keys.conversation(id) }),
    );
  }, [queryClient, id, connected, inFront]);

  const followsOn = waiting.some(({ seq }) => seq === heldSeq + 1);
  useEffect(() => {
    if (!settled) return;
    if (followsOn) appendMessages(queryClient, id, waiting);
    else if (waiting[0]?.seq <= heldSeq) setWaiting((some) => some.filter((m) => m.seq > heldSeq));
  }, [queryClient, id, settled, followsOn, waiting, heldSeq]);

  const knownSeq = Math.max(joinedSeq, lastSeqOf(waiting));
  const hasGap = !followsOn && knownSeq > heldSeq;
  useEffect(() => {
    if (!settled || !hasGap) return;
    const gap = new AbortController();
    request({ url, params: { after: heldSeq }, signal: gap.signal }).then(
      ({ items }) => appendMessages(queryClient, id, items, { isWhole: true }),
      // A full refetch also fills the gap, and says so if it cannot.
      () => gap.signal.aborted || queryClient.invalidateQueries({ queryKey: keys.messages(id) }),
    );
    return () => gap.abort();
  }, [queryClient, id, url, settled, hasGap, heldSeq, knownSeq]);

  useEffect(() => () => keepLatestPage(queryClient, id), [queryClient, id]);

  const messages = useMemo(() => merged(waiting, held ?? []), [waiting, held]);
  return { query, messages, receive };
}
