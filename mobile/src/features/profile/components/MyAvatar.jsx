import { useMe } from '../../../api/me';
import { useOnline } from '../../../api/online';
import { Failure } from '../../../components/Failure';
import { UploadStatus } from '../../images/components/UploadStatus';
import { useRemoveImage, useUpload } from '../../images/uploads';
import { AVATAR_URL, uploadAvatar } from '../queries';
import { AvatarPicker } from './AvatarPicker';

/** The saved profile's avatar. A change is sent at once, apart from the form beneath it. */
export function MyAvatar() {
  const me = useMe();
  const online = useOnline();
  const upload = useUpload(AVATAR_URL);
  const removal = useRemoveImage(AVATAR_URL);

  function replace(picture) {
    removal.reset();
    uploadAvatar(picture);
  }

  return (
    <>
      <AvatarPicker
        name={me.displayName}
        url={removal.isPending ? null : me.avatarUrl}
        picture={upload?.status === 'sending' ? upload.picture : null}
        disabled={!online}
        onPicked={replace}
        onRemove={() => removal.mutate()}
      />
      <UploadStatus url={AVATAR_URL} />
      <Failure error={removal.error} onRetry={removal.retry} />
    </>
  );
}
