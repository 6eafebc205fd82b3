import { useCallback, useState } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { keys } from '../../api/keys';
import { openStorage } from '../../api/storage';
import { Notifier } from '../../services/notifier';

// The permission belongs to the device, so having asked outlives a sign-out.
const device = openStorage('device:');
const ASKED = 'asked-for-notifications';

async function register(queryClient) {
  const [permission] = await Promise.all([Notifier.register(), device.write(ASKED, true)]);
  queryClient.setQueryData(keys.notificationPermission, permission);
  return permission;
}

/**
 * Gives a function to call when the user has just done something whose answer is worth hearing of.
 * It asks once on each device and never fails, so it needs no `await`.
 */
export function useAskForNotifications() {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const askOnce = async () => (await device.read(ASKED)) || register(queryClient);
    await Promise.allSettled([askOnce()]);
  }, [queryClient]);
}

/** `on`, `off` or `unavailable`. It is read again when the user comes back from the settings. */
export const useNotificationPermission = () =>
  useQuery({
    queryKey: keys.notificationPermission,
    queryFn: Notifier.permission,
    networkMode: 'always',
    meta: { persist: false },
  }).data;

export function useTurnOnNotifications() {
  const queryClient = useQueryClient();
  const [refused, setRefused] = useState(false);
  return { refused, turnOn: async () => setRefused((await register(queryClient)) !== 'on') };
}
