import { SIGN_IN } from '#rules/limits.js';
import { latestAttemptTime } from '#rules/sign-in.js';
import { minus } from '#rules/time.js';
import { openStorage } from '../../api/storage';
import { useStored } from '../../api/useStored';
import { serverNow } from '../../utils/clock';

const storage = openStorage('sign-in:');

const isLive = ({ askedAt }, now) =>
  askedAt > minus(now, SIGN_IN.codeLifetime) && askedAt <= latestAttemptTime(now);

// The code is read in another app, and the system may close this one meanwhile.
const whileLive = {
  ...storage,
  async read(key) {
    const request = await storage.read(key);
    if (request && isLive(request, serverNow())) return request;
    await storage.remove(key);
    return null;
  },
};

/** `useStored` for the code being waited for: `{contact, askedAt, sent, retryKey}`. */
export const useCodeRequest = () => useStored(whileLive, 'code-request');
