import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { MAX_USER_TEAMS } from '#rules/limits.js';
import { isLeader } from '#rules/roster.js';
import { request } from '../../api/client';
import { keys } from '../../api/keys';
import { useConnected, useSocketEvent } from '../../api/socket';
import { forgetConversation, heldConversations } from './cache';

async function forgetLost(queryClient) {
  // Listed before asking, so that a reply from before a promotion cannot wipe what that opened.
  const held = heldConversations(queryClient);
  if (held.length === 0) return;
  const params = { mine: true, limit: MAX_USER_TEAMS };
  // After a failure, the next connection or change asks again.
  const teams = await request({ url: '/teams', params }).catch(() => null);
  if (!teams) return;
  const led = teams.items.filter(({ viewer }) => isLeader(viewer.role));
  for (const { id, teamIds } of held) {
    if (!led.some((team) => teamIds.includes(team.id))) forgetConversation(queryClient, id);
  }
}

/** A closed screen's copy is not fetched again, and would stay readable offline. */
function dropClosedCopies(queryClient, ...queryKeys) {
  for (const queryKey of queryKeys) queryClient.removeQueries({ queryKey, type: 'inactive' });
}

/** Takes off the device what the user may no longer read, whichever screen is open. */
export function useChatUpkeep() {
  const queryClient = useQueryClient();
  const connected = useConnected();
  useEffect(() => {
    if (connected) forgetLost(queryClient);
  }, [queryClient, connected]);

  useSocketEvent('changed', ({ kind, id }) => {
    if (kind === 'team') forgetLost(queryClient);
    if (kind === 'blocked') dropClosedCopies(queryClient, keys.anyMessages, keys.conversationList);
    if (kind === 'messages') {
      dropClosedCopies(
        queryClient,
        keys.messages(id),
        keys.conversation(id),
        keys.conversationList,
      );
    }
  });
}
