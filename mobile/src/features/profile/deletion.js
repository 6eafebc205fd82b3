import { useMutation, useQueryClient } from '@tanstack/react-query';
import { request } from '../../api/client';
import { isRetryable } from '../../api/errors';
import { keys } from '../../api/keys';
import { useRead } from '../../api/read';
import { currentAccount, endSession } from '../../api/session';

/** Never an older copy, since the user decides on what it says. */
export const useDeletionPreview = () =>
  useRead(keys.deletion, '/me/deletion', { gcTime: 0, meta: { persist: false } });

// A 401 here means that this try deleted nothing, which the client's own handling cannot tell.
const validateStatus = (status) => status < 300 || status === 401;

/** While `account.deleting`, a dead token is taken as the news that the deletion went through. */
async function deleteAccount(shown) {
  const account = currentAccount();
  const wasInDoubt = Boolean(account.deleting);
  account.deleting = true;
  try {
    const config = { method: 'delete', url: '/me', params: { shown }, validateStatus };
    const refusal = await request(config, account);
    if (refusal) account.deleting = wasInDoubt;
    await endSession({ expired: true });
  } catch (error) {
    // If only the reply was lost, any request now ends the session.
    if (isRetryable(error)) await Promise.allSettled([request({ url: '/me' }, account)]);
    else account.deleting = wasInDoubt;
    throw error;
  }
}

/** Takes the `consequences` of the preview that the user read. */
export function useDeleteAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteAccount,
    onError({ code }) {
      if (code === 'consequences_changed')
        queryClient.invalidateQueries({ queryKey: keys.deletion });
    },
  });
}
