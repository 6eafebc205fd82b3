import { UploadStatus } from '../../images/components/UploadStatus';
import { PICTURE_KINDS, pictureUrl, useSendingPictures } from '../teamPictures';
import { TeamHeader } from './TeamHeader';

/** A saved team's header, with the pictures that this phone is still uploading. */
export function SavedHeader({ team }) {
  const pictures = useSendingPictures(team.id);
  return (
    <>
      <TeamHeader team={team} pictures={pictures} />
      {PICTURE_KINDS.map((kind) => (
        <UploadStatus key={kind} url={pictureUrl(team.id, kind)} />
      ))}
    </>
  );
}
