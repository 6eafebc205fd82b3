import { useEffect } from 'react';
import { useAccountStorage } from '../../api/session';
import { useStored } from '../../api/useStored';
import { uploadAvatar } from './queries';

/**
 * What Profile Setup holds, or null until it has been read. An avatar needs a profile to belong to,
 * so it goes up once `me` exists, whether or not the reply to the save was what told us.
 */
export function useProfileDraft(me) {
  const storage = useAccountStorage();
  // Each part is stored by itself, so that a keystroke does not write the picture again.
  const [fields, keepFields] = useStored(storage, 'profile-draft:fields');
  const [picture, keepPicture] = useStored(storage, 'profile-draft:picture');
  const [submitted, keepSubmitted] = useStored(storage, 'profile-draft:submitted');
  const isRead = ![fields, picture, submitted].includes(undefined);

  useEffect(() => {
    if (!me || !isRead || !(fields || picture || submitted)) return;
    // A profile that was set up on another device takes nothing from this draft.
    if (picture && submitted && !me.avatarUrl) uploadAvatar(picture);
    for (const keep of [keepFields, keepPicture, keepSubmitted]) keep(null);
  }, [me, isRead, fields, picture, submitted, keepFields, keepPicture, keepSubmitted]);

  return isRead ? { fields, picture, keepFields, keepPicture, keepSubmitted } : null;
}
