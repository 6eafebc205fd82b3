import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '#rules/time.js';
import { request } from '../../api/client';
import { keys } from '../../api/keys';
import { useWrite } from '../../api/write';
import { startUpload } from '../images/uploads';

async function fetchMe({ signal }) {
  try {
    return await request({ url: '/me', signal });
  } catch (error) {
    if (error.code === 'no_profile') return null;
    throw error;
  }
}

/** Its data is null before Profile Setup. */
export const useMeQuery = () =>
  useQuery({ queryKey: keys.me, queryFn: fetchMe, staleTime: 5 * MINUTE });

/** The signed-in user. Every screen in the route table has one. */
export const useMe = () => useMeQuery().data;

export const useSaveProfile = () =>
  useWrite({
    send: (profile) => ({ method: 'put', url: '/me', data: profile }),
    stores: () => keys.me,
  });

/** Takes whether the switch is on. Quick taps go one after another, so the last one holds. */
export const useSetSwitch = (name) =>
  useWrite({
    send: (on) => ({ method: 'patch', url: '/me/notifications', data: { [name]: on } }),
    stores: () => keys.me,
    scope: { id: 'switches' },
  });

export const AVATAR_URL = '/me/avatar';

export const uploadAvatar = (picture) => startUpload({ kind: 'avatar', url: AVATAR_URL, picture });
