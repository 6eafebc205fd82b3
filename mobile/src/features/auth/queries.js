import { useMutation } from '@tanstack/react-query';
import { SIGN_IN } from '#rules/limits.js';
import { SECOND, minus } from '#rules/time.js';
import { publicRequest } from '../../api/client';
import { beginSession } from '../../api/session';
import { serverNow } from '../../utils/clock';

const post = (url, data, headers) => publicRequest({ method: 'post', url, data, headers });

async function requestCode({ contact }) {
  try {
    await post('/auth/request-code', { contact });
    return { sent: true, askedAt: serverNow() };
  } catch (error) {
    if (error.code !== 'resend_too_soon') throw error;
    // An unused code was asked for a moment ago, perhaps on a try whose reply was lost.
    const age = SIGN_IN.resendWait - error.params.seconds * SECOND;
    return { sent: false, askedAt: minus(serverNow(), Math.max(age, 0)) };
  }
}

/** Gives `{sent, askedAt}`: whether this try sent a code, and when the latest was asked for. */
export const useRequestCode = () => useMutation({ mutationFn: requestCode });

/** A code works once, so only `retryKey` lets a try whose reply was lost be made again. */
export const useVerifyCode = (retryKey) =>
  useMutation({
    mutationFn: async (entry) =>
      beginSession(await post('/auth/verify', entry, { 'Idempotency-Key': retryKey })),
  });
