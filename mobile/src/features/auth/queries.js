import { useMutation } from '@tanstack/react-query';
import { SIGN_IN } from '#rules/limits.js';
import { plus } from '#rules/time.js';
import { publicRequest } from '../../api/client';
import { beginSession } from '../../api/session';
import { serverNow } from '../../utils/clock';

const post = (url, data) => publicRequest({ method: 'post', url, data });

async function requestCode({ contact }) {
  try {
    await post('/auth/request-code', { contact });
    return { resendAt: plus(serverNow(), SIGN_IN.resendWait) };
  } catch (error) {
    // A code went out a moment ago, perhaps on a try whose reply was lost, and it still works.
    if (error.code === 'resend_too_soon') return { resendAt: error.params.retryAt };
    throw error;
  }
}

/** Gives `{resendAt}`, the instant from which another code can be asked for. */
export const useRequestCode = () => useMutation({ mutationFn: requestCode });

export const useVerifyCode = () =>
  useMutation({ mutationFn: async (entry) => beginSession(await post('/auth/verify', entry)) });
