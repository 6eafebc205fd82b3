import { Linking } from 'react-native';

// A link that arrives before sign-in and Profile Setup are done waits here for the navigator.
let waiting = null;

/** What comes before every route's path in a link. */
export const LINK_ROOT = undefined;

/** Returns a function that stops. */
export function watchLinks() {
  waiting = Linking.getInitialURL();
  const links = Linking.addEventListener('url', ({ url }) => (waiting = url));
  return () => links.remove();
}

export const getWaitingLink = () => waiting;

export function forgetWaitingLink() {
  waiting = null;
}
