import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usernameInJoinLink } from '#rules/links.js';
import { Callout } from '../../../components/Callout';
import { getWaitingLink } from '../../../navigation/waitingLink';

/** Tells someone who came by a team's link that signing in leads back to that team. */
export function InvitedTo() {
  const { t } = useTranslation();
  const [username, setUsername] = useState(null);
  useEffect(() => {
    // A turn later, so that a sign-out has dropped the last user's link.
    const read = () =>
      Promise.resolve()
        .then(getWaitingLink)
        .then((link) => setUsername(usernameInJoinLink(link)));
    read();
    const links = Linking.addEventListener('url', read);
    return () => links.remove();
  }, []);
  if (!username) return null;
  return (
    <Callout
      tone="accent"
      icon="shield-account"
      title={t('joining.invitedTo', { username })}
      message={t('joining.invitedHint')}
    />
  );
}
