import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { isMatchLink, usernameInJoinLink } from '#rules/links.js';
import { getWaitingLink, keepWaitingLink } from '../../navigation/waitingLink';

/** The link that waits behind Sign-in and Profile Setup, or null. */
function useWaitingLink() {
  const [waiting, setWaiting] = useState(null);
  useEffect(() => {
    // A turn later, so that a sign-out has dropped the last user's link.
    const read = () =>
      Promise.resolve()
        .then(getWaitingLink)
        .then((link) => {
          if (usernameInJoinLink(link)) keepWaitingLink(link);
          setWaiting(link);
        });
    read();
    const links = Linking.addEventListener('url', read);
    return () => links.remove();
  }, []);
  return waiting;
}

/** The username of the team whose link waits, or null. */
export const useInvitation = () => usernameInJoinLink(useWaitingLink());

export const useCameForMatch = () => isMatchLink(useWaitingLink());
