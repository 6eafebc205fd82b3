import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { emit, useConnected } from './socket';

/**
 * Hears of changes to a ground or tournament that is not the user's own. A socket watches one of
 * each `kind`, so the screen in front claims it.
 */
export function useWatch(kind, id, queryKey) {
  const queryClient = useQueryClient();
  const [connected, inFront] = [useConnected(), useIsFocused()];
  // It may have changed between the first read and the start of the watch.
  const catchUp = useEffectEvent(() => queryClient.invalidateQueries({ queryKey }));
  useEffect(() => {
    if (!connected || !inFront || !id) return;
    emit(`${kind}:watch`, { [`${kind}Id`]: id }).then(
      () => catchUp(),
      // The socket has dropped, and the next one asks again.
      () => {},
    );
  }, [connected, inFront, kind, id]);
}
