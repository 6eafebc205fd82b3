import { useUpload } from '../images/uploads';

export const PICTURE_KINDS = ['banner', 'logo'];

/** Where a team's banner or logo is uploaded and removed. */
export const pictureUrl = (teamId, kind) => `/teams/${teamId}/${kind}`;

/** By kind, the pictures that are on their way. After a failure the team still has its old one. */
export function useSendingPictures(teamId) {
  const sending = (upload) => (upload?.status === 'sending' ? upload.picture : undefined);
  return {
    banner: sending(useUpload(pictureUrl(teamId, 'banner'))),
    logo: sending(useUpload(pictureUrl(teamId, 'logo'))),
  };
}
