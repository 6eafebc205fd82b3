import { startUpload, useUpload } from '../images/uploads';

export const PICTURE_KINDS = ['banner', 'logo'];

/** Where a team's banner or logo is uploaded and removed. */
export const pictureUrl = (teamId, kind) => `/teams/${teamId}/${kind}`;

/** Takes pictures by kind. They follow the team's fields, so a slow or failed one holds nothing up. */
export function uploadPictures(teamId, pictures, kinds = PICTURE_KINDS) {
  for (const kind of kinds) {
    const picture = pictures[kind];
    if (picture) startUpload({ kind, url: pictureUrl(teamId, kind), picture });
  }
}

/** By kind, the pictures that are on their way. After a failure the team still has its old one. */
export function useSendingPictures(teamId) {
  const sending = (upload) => (upload?.status === 'sending' ? upload.picture : undefined);
  return {
    banner: sending(useUpload(pictureUrl(teamId, 'banner'))),
    logo: sending(useUpload(pictureUrl(teamId, 'logo'))),
  };
}
