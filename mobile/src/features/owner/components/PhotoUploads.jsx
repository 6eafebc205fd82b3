import { UploadStatus } from '../../images/components/UploadStatus';
import { useGalleryUploads } from '../../images/uploads';
import { photosUrl } from '../queries';

/** Each of a ground's photos that is on its way, or has failed. */
export const PhotoUploads = ({ groundId }) =>
  useGalleryUploads(photosUrl(groundId)).map((address) => (
    <UploadStatus key={address} url={address} />
  ));
