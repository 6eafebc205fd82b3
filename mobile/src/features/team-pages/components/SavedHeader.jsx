import { UploadStatus } from '../../images/components/UploadStatus';
import { TeamHeader } from '../../teams/components/TeamHeader';
import { PICTURE_KINDS, pictureUrl, useSendingPictures } from '../../teams/teamPictures';
import { TeamStats } from './TeamStats';

/** A saved team's header, with its figures and the pictures that this phone is still uploading. */
export function SavedHeader({ team }) {
  const pictures = useSendingPictures(team.id);
  return (
    <>
      <TeamHeader team={team} pictures={pictures} aside={<TeamStats team={team} />} />
      {PICTURE_KINDS.map((kind) => (
        <UploadStatus key={kind} url={pictureUrl(team.id, kind)} />
      ))}
    </>
  );
}
