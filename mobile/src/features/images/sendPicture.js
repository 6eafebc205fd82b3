import { onlineManager } from '@tanstack/react-query';
import { SECOND } from '#rules/time.js';
import { request } from '../../api/client';
import { ApiError } from '../../api/errors';
import { uploadPart } from '../../services/uploadPart';
import { splitAddress } from './address';

export const STALL_TIMEOUT = 30 * SECOND;
// "All sent" means handed to the system, whose buffers take a while to drain on a weak signal.
export const REPLY_TIMEOUT = 60 * SECOND;

/** Uploads a picture now. However slow, it times out only when nothing moves. */
export async function sendPicture({ url: address, picture }, account, onProgress) {
  if (!onlineManager.isOnline()) throw new ApiError({ code: 'network' });
  const part = await uploadPart(picture);
  if (!part) throw new ApiError({ code: 'gone' });
  const { url, key } = splitAddress(address);
  const data = new FormData();
  data.append('file', part);

  const stall = new AbortController();
  let timer;
  let settled = false;
  function watch({ progress = 0 }) {
    if (settled) return;
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), progress < 1 ? STALL_TIMEOUT : REPLY_TIMEOUT);
    onProgress(progress);
  }
  watch({});
  try {
    return await request(
      {
        method: key ? 'post' : 'put',
        url,
        params: picture.crop,
        data,
        // Without it, axios labels the body as a URL-encoded form on Android.
        headers: { 'Content-Type': 'multipart/form-data', ...(key && { 'Idempotency-Key': key }) },
        timeout: 0,
        signal: stall.signal,
        onUploadProgress: watch,
      },
      account,
    );
  } catch (error) {
    throw stall.signal.aborted ? new ApiError({ code: 'timeout' }) : error;
  } finally {
    settled = true;
    clearTimeout(timer);
  }
}
