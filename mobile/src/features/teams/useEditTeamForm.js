import { useState } from 'react';
import { teamSchema } from '#rules/schemas/teams.js';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useRemoveImage } from '../images/uploads';
import { useEditTeam } from './queries';
import { PICTURE_KINDS, pictureUrl, uploadPictures, useSendingPictures } from './teamPictures';

/**
 * The form over a saved team. Nothing changes before Save, pictures included. `pictures` holds, by
 * kind, a picked picture or null for a removed one.
 */
export function useEditTeamForm(team, onSaved) {
  const [pictures, setPictures] = useState({});
  const removals = {
    banner: useRemoveImage(pictureUrl(team.id, 'banner')),
    logo: useRemoveImage(pictureUrl(team.id, 'logo')),
  };
  const sending = useSendingPictures(team.id);
  const removed = PICTURE_KINDS.filter(
    (kind) => pictures[kind] === null && (team[`${kind}Url`] || sending[kind]),
  );

  async function savePictures() {
    uploadPictures(team.id, pictures);
    setPictures(Object.fromEntries(removed.map((kind) => [kind, null])));
    for (const kind of removed) await removals[kind].mutateAsync();
  }

  const form = useRecordForm({
    schema: teamSchema,
    fieldOf: { username_taken: 'username' },
    record: team,
    save: useEditTeam(team.id).mutateAsync,
    afterSave: savePictures,
    unsaved: removed.length > 0 || Object.values(pictures).some(Boolean),
    onSaved,
  });

  return {
    ...form,
    owner: team,
    pictures: { ...sending, ...pictures },
    setPicture: (kind, picture) => setPictures((held) => ({ ...held, [kind]: picture })),
  };
}
