import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { usernameInJoinLink } from '#rules/links.js';
import { getWaitingLink, keepWaitingLink } from '../../navigation/waitingLink';

/** The username of the team whose link waits behind Sign-in and Profile Setup, or null. */
export function useInvitation() {
  const [username, setUsername] = useState(null);
  useEffect(() => {
    // A turn later, so that a sign-out has dropped the last user's link.
    const read = () =>
      Promise.resolve()
        .then(getWaitingLink)
        .then((link) => {
          const invitedTo = usernameInJoinLink(link);
          if (invitedTo) keepWaitingLink(link);
          setUsername(invitedTo);
        });
    read();
    const links = Linking.addEventListener('url', read);
    return () => links.remove();
  }, []);
  return username;
}
