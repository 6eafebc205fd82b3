import { teamSchema } from '#rules/schemas/teams.js';
import { useWriteForm } from '../../components/form/useWriteForm';
import { startUpload } from '../images/uploads';
import { PICTURE_KINDS, pictureUrl } from './teamPictures';

/**
 * What creating and editing share. `pictures` holds, by kind, a picked picture or null for a
 * removed one. They upload after the team is saved, so a slow or failed one holds nothing up.
 */
export function useTeamForm({ pictures, onSaved, ...options }) {
  return useWriteForm({
    schema: teamSchema,
    fieldOf: { username_taken: 'username' },
    onSaved(team) {
      for (const kind of PICTURE_KINDS) {
        const picture = pictures[kind];
        if (picture) startUpload({ kind, url: pictureUrl(team.id, kind), picture });
      }
      onSaved(team);
    },
    ...options,
  });
}
