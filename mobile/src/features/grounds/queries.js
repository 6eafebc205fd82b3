import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { emit, useConnected } from '../../api/socket';

const LISTS = [...keys.grounds, 'list'];

const items = (reply) => reply.items;

/** The grounds that match `params`, whole. */
export const useGrounds = (params) =>
  useRead([...LISTS, params], '/grounds', { params, select: items });

/** Waits while there is no `id`. A list's copy stands in, so a ground opens at once, even offline. */
export function useGround(id) {
  const queryClient = useQueryClient();
  const listed = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: LISTS })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .flatMap(({ state }) => state.data?.items ?? [])
      .find((ground) => ground.id === id);
  return useRead(keys.ground(id), `/grounds/${id}`, {
    enabled: Boolean(id),
    placeholderData: listed,
  });
}

/** A socket watches one ground, so the screen in front claims it. */
function useWatch(groundId) {
  const queryClient = useQueryClient();
  const [connected, inFront] = [useConnected(), useIsFocused()];
  useEffect(() => {
    if (!connected || !inFront || !groundId) return;
    emit('ground:watch', { groundId }).then(
      // A slot may have gone between the first read and the start of the watch.
      () => queryClient.invalidateQueries({ queryKey: [...keys.ground(groundId), 'slots'] }),
      // The socket has dropped, and the next one asks again.
      () => {},
    );
  }, [connected, inFront, groundId, queryClient]);
}

/** A day's slots, kept up to date as others book. Waits while there is no `date`. */
export function useSlots(groundId, date) {
  useWatch(groundId);
  return useRead([...keys.ground(groundId), 'slots', date], `/grounds/${groundId}/slots`, {
    params: { date },
    select: items,
    enabled: Boolean(groundId && date),
  });
}
