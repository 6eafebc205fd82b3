import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'react-native';
import { SECOND } from '#rules/time.js';
import { request } from '../../api/client';
import { createOutbox, storedAs, useOutbox, useOutboxEntry } from '../../api/outbox';
import { perAccount } from '../../api/perAccount';
import { currentAccount } from '../../api/session';
import { imageUri } from '../../utils/imageUri';
import { newAddressIn, splitAddress } from './address';
import { kindAt, KINDS, storeImage } from './kinds';
import { sendPicture } from './sendPicture';

const PREFETCH_WAIT = 3 * SECOND;

/** Fetches the stored image while the local one still shows, so that no blank comes between. */
function warmUp(path) {
  return new Promise((resolve) => {
    setTimeout(resolve, PREFETCH_WAIT);
    Promise.allSettled([Image.prefetch(imageUri(path))]).then(resolve);
  });
}

// A gallery's pictures share a lane, which keeps them in order.
const laneOf = ({ url }) => splitAddress(url).url;

const uploads = perAccount((account) =>
  createOutbox({
    idOf: ({ url }) => url,
    laneOf,
    storage: storedAs(account, 'uploads'),
    async send(job, { onProgress, isCurrent }) {
      const record = await sendPicture(job, account, onProgress);
      await storeImage(account.queryClient, job.kind, record);
      if (isCurrent()) await warmUp([record[KINDS[job.kind].field]].flat().at(-1));
    },
  }),
);

/** Sends `{kind, url, picture}`, whichever screen is open by then. It never rejects. */
export const startUpload = (job) => uploads()?.add(job);

/** As `startUpload`, but the picture joins those at `url`. The same `key` never adds a second. */
export const addToGallery = (job, key) => startUpload({ ...job, url: newAddressIn(job.url, key) });

/** Null, or `{kind, picture, status: 'sending' | 'failed', progress, error, retry, discard}`. */
export function useUpload(url) {
  const [entry, outbox] = useOutboxEntry(uploads, url);
  if (!entry) return null;
  const { job, status, progress, error } = entry;
  const actions = { retry: () => outbox.retry(url), discard: () => outbox.discard(url) };
  return { ...job, status, progress, error, ...actions };
}

/** The addresses of a gallery's unfinished uploads, each for `useUpload` or `UploadStatus`. */
export function useGalleryUploads(url) {
  const [addresses] = useOutbox(uploads, (entries) =>
    entries.filter(({ job }) => laneOf(job) === url).map(({ id }) => id),
  );
  return addresses;
}

/** Like a `useWrite`. It also drops an unfinished upload to the same address. */
export function useRemoveImage(url) {
  const [account] = useState(currentAccount);
  const [outbox] = useState(uploads);
  function mutationFn() {
    outbox.discard(url);
    return outbox.inTurn(laneOf({ url }), async () => {
      const record = await request({ method: 'delete', url }, account);
      await storeImage(account.queryClient, kindAt(url), record);
      return record;
    });
  }
  const removal = useMutation({ mutationFn });
  return { ...removal, retry: () => removal.mutate() };
}
