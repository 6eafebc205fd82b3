import { useQuery } from '@tanstack/react-query';
import { suggestOwnUsername } from '#rules/usernames.js';
import { ANY } from '../../api/changes';
import { request } from '../../api/client';
import { keys } from '../../api/keys';
import { useSession } from '../../api/session';
import { useWrite } from '../../api/write';
import { useDebounced } from '../../utils/useDebounced';
import { startUpload } from '../images/uploads';

export const useCreateProfile = () =>
  useWrite({
    send: (profile) => ({ method: 'put', url: '/me', data: { ...profile, agreesToTerms: true } }),
    stores: () => keys.me,
    changes: { me: ANY },
  });

export const useAgreeToTerms = () =>
  useWrite({ send: () => ({ method: 'post', url: '/me/agreement' }), stores: () => keys.me });

/** Takes the fields that changed. */
export const useEditProfile = () =>
  useWrite({
    send: (data) => ({ method: 'patch', url: '/me', data }),
    stores: () => keys.me,
    changes: { me: ANY },
  });

// Profile Setup stands outside the navigator, which `useRead` needs.
const useSetupRead = (queryKey, url, params, enabled) =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => request({ url, params, signal }),
    enabled,
    gcTime: 0,
    meta: { persist: false },
  });

/** The team of an invitation's `username`, which may be null. */
export const useInvitingTeam = (username) =>
  useSetupRead(['invitation', username], '/teams/look-up', { username }, Boolean(username));

/** A username for this name at once, and a free one as soon as the server has been asked. */
export function useSuggestedUsername(name) {
  const ownerId = useSession().account.id;
  const plain = suggestOwnUsername(name, ownerId);
  const paused = useDebounced(plain) === plain;
  const key = [...keys.usernameChecks, plain];
  const check = useSetupRead(key, `/usernames/${plain}`, { ownerId }, paused && plain !== '');
  return check.data?.alternatives?.[0] ?? plain;
}

/** Takes whether the switch is on. Quick taps go one after another, so the last one holds. */
export const useSetSwitch = (name) =>
  useWrite({
    send: (on) => ({ method: 'patch', url: '/me/notifications', data: { [name]: on } }),
    stores: () => keys.me,
    scope: { id: 'switches' },
  });

export const AVATAR_URL = '/me/avatar';

export const uploadAvatar = (picture) => startUpload({ kind: 'avatar', url: AVATAR_URL, picture });
