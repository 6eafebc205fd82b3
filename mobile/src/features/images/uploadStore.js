import { Image } from 'react-native';
import { SECOND } from '#rules/time.js';
import { request } from '../../api/client';
import { ApiError } from '../../api/errors';
import { imageUri } from '../../utils/imageUri';
import { splitAddress } from './address';
import { KINDS, storeImage } from './kinds';
import { sendPicture } from './sendPicture';

const PREFETCH_WAIT = 3 * SECOND;

/** Fetches the stored image while the local one still shows, so that no blank comes between. */
function warmUp(path) {
  return new Promise((resolve) => {
    setTimeout(resolve, PREFETCH_WAIT);
    Promise.allSettled([Image.prefetch(imageUri(path))]).then(resolve);
  });
}

/** One account's unfinished uploads, by address. */
export function createUploadStore(account) {
  const uploads = new Map();
  const turns = new Map();
  const listeners = new Set();

  function publish(url, upload) {
    if (upload) uploads.set(url, upload);
    else uploads.delete(url);
    listeners.forEach((listener) => listener());
  }

  function show(job, state) {
    const actions = { retry: () => start(job), discard: () => forget(job.url) };
    publish(job.url, { ...job, job, progress: 0, error: null, ...actions, ...state });
  }

  const restored = Promise.allSettled([
    account.storage.read('uploads').then((jobs) => {
      const error = new ApiError({ code: 'interrupted' });
      for (const job of jobs ?? []) if (!turns.has(job.url)) show(job, { status: 'failed', error });
    }),
  ]);

  // A full disk costs only the Retry after a restart, so it must not stop the upload.
  const save = () =>
    Promise.allSettled([
      restored.then(() =>
        account.storage.write(
          'uploads',
          [...uploads.values()].map(({ job }) => job),
        ),
      ),
    ]);

  function forget(url) {
    publish(url, null);
    save();
  }

  // Aborting cannot recall what has reached the server, so requests to one address take turns.
  // A gallery's do too, which keeps its pictures in order.
  function inTurn(address, work) {
    const { url } = splitAddress(address);
    const result = (turns.get(url) ?? restored).then(work);
    turns.set(url, Promise.allSettled([result]));
    return result;
  }

  function start({ kind, url, picture }) {
    const job = { kind, url, picture };
    const isLatest = () => uploads.get(url)?.job === job;
    const report = (state) => isLatest() && show(job, state);
    show(job, { status: 'sending' });
    save();
    return inTurn(url, async () => {
      if (!isLatest()) return;
      try {
        const record = await sendPicture(job, account, (progress) =>
          report({ status: 'sending', progress }),
        );
        await storeImage(account.queryClient, kind, record);
        if (isLatest()) await warmUp([record[KINDS[kind].field]].flat().at(-1));
        if (isLatest()) forget(url);
      } catch (error) {
        report({ status: 'failed', error });
      }
    });
  }

  function remove({ kind, url }) {
    forget(url);
    return inTurn(url, async () => {
      const record = await request({ method: 'delete', url }, account);
      await storeImage(account.queryClient, kind, record);
      return record;
    });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const addressesIn = (url) =>
    [...uploads.keys()].filter((address) => splitAddress(address).url === url);

  return { start, remove, subscribe, addressesIn, get: (url) => uploads.get(url) ?? null };
}
