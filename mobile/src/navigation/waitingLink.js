import { Linking } from 'react-native';
import { openStorage } from '../api/storage';

// A link that arrives before sign-in and Profile Setup are done waits here for the navigator.
let waiting = null;
const storage = openStorage('links:');

/** What comes before every route's path in a link. */
export const LINK_ROOT = undefined;

/** Returns a function that stops. */
export function watchLinks() {
  waiting = Linking.getInitialURL().then((url) => url ?? storage.read('waiting').catch(() => null));
  const links = Linking.addEventListener('url', ({ url }) => (waiting = url));
  return () => links.remove();
}

export const getWaitingLink = () => waiting;

/** Holds a link over a restart, which the system does not hand it to again. */
export const keepWaitingLink = (link) => Promise.allSettled([storage.write('waiting', link)]);

/** The navigator has opened the link, so the next start begins without it. */
export const releaseWaitingLink = () => Promise.allSettled([storage.remove('waiting')]);

export function forgetWaitingLink() {
  waiting = null;
}
