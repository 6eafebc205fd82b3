import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { request } from '../../api/client';
import { isGone } from '../../api/errors';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';
import { forgetConversation, updateListed } from './cache';

export const useConversations = () =>
  usePagedRead(keys.conversationList, '/conversations', { subscribed: useIsFocused() });

/** Keeps the list's copy in step, and leaves nothing on the phone once access is lost. */
export function useConversation(id) {
  const queryClient = useQueryClient();
  const query = useRead(keys.conversation(id), `/conversations/${id}`, {
    subscribed: useIsFocused(),
  });
  const lost = isGone(query.error);
  const fresh = query.isFetchedAfterMount && query.isSuccess && query.data;
  useEffect(() => {
    if (lost) forgetConversation(queryClient, id);
    else if (fresh) updateListed(queryClient, id, fresh);
  }, [queryClient, id, lost, fresh]);
  return query;
}

/** The id of a team's own conversation or a pair's, which never changes. Null if there is none. */
export const useConversationId = ([teamId, otherTeamId], { enabled }) =>
  useQuery({
    queryKey: keys.conversationId(teamId, otherTeamId),
    async queryFn({ signal }) {
      const params = { teamId, otherTeamId };
      const { items } = await request({ url: '/conversations', params, signal });
      return items[0]?.id ?? null;
    },
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    networkMode: 'always',
    retry: false,
    enabled,
  });

/** Takes the `seq` of the latest message seen. */
export const useMarkSeen = (id) =>
  useWrite({
    send: (seq) => ({ method: 'post', url: `/conversations/${id}/read`, data: { seq } }),
  });
