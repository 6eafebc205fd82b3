import { useState, useSyncExternalStore } from 'react';
import { useMutation } from '@tanstack/react-query';
import { currentAccount } from '../../api/session';
import { newAddressIn } from './address';
import { kindAt } from './kinds';
import { createUploadStore } from './uploadStore';

const stores = new WeakMap();

function currentStore() {
  const account = currentAccount();
  if (account && !stores.has(account)) stores.set(account, createUploadStore(account));
  return stores.get(account);
}

/** Sends `{kind, url, picture}`, whichever screen is open by then. It never rejects. */
export const startUpload = (job) => currentStore()?.start(job);

/** As `startUpload`, but the picture joins those at `url` and replaces none. */
export const addToGallery = (job) => startUpload({ ...job, url: newAddressIn(job.url) });

/** Null, or `{kind, picture, status: 'sending' | 'failed', progress, error, retry, discard}`. */
export function useUpload(url) {
  const [store] = useState(currentStore);
  return useSyncExternalStore(store.subscribe, () => store.get(url));
}

/** The addresses of a gallery's unfinished uploads, each for `useUpload` or `UploadStatus`. */
export function useGalleryUploads(url) {
  const [store] = useState(currentStore);
  // A snapshot has to stay equal while nothing changes, which a fresh array would not.
  const listed = useSyncExternalStore(store.subscribe, () => store.addressesIn(url).join(' '));
  return listed ? listed.split(' ') : [];
}

/** Like a `useWrite`. It also drops an unfinished upload to the same address. */
export function useRemoveImage(url) {
  const [store] = useState(currentStore);
  const removal = useMutation({ mutationFn: () => store.remove({ kind: kindAt(url), url }) });
  return { ...removal, retry: () => removal.mutate() };
}
