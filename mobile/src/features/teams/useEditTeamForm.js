import { useRef, useState } from 'react';
import { teamSchema } from '#rules/schemas/teams.js';
import { isRetryable } from '../../api/errors';
import { useRemoveImage } from '../images/uploads';
import { useEditTeam } from './queries';
import { PICTURE_KINDS, pictureUrl, useSendingPictures } from './teamPictures';
import { useTeamForm } from './useTeamForm';

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/** A `useTeamForm` over a saved team. Nothing changes before Save, pictures included. */
export function useEditTeamForm(team, onSaved) {
  const [pictures, setPictures] = useState({});
  const edit = useEditTeam(team.id);
  const removals = {
    banner: useRemoveImage(pictureUrl(team.id, 'banner')),
    logo: useRemoveImage(pictureUrl(team.id, 'logo')),
  };
  const sending = useSendingPictures(team.id);
  const removed = PICTURE_KINDS.filter(
    (kind) => pictures[kind] === null && (team[`${kind}Url`] || sending[kind]),
  );

  // A save with no answer may have gone through, so its fields go again even if changed back.
  const inDoubt = useRef([]);

  async function save(changes) {
    const saved = await edit.mutateAsync(changes).catch((error) => {
      if (isRetryable(error)) inDoubt.current = Object.keys(changes);
      throw error;
    });
    for (const kind of removed) await removals[kind].mutateAsync();
    return saved;
  }

  const form = useTeamForm({
    // The form may open on a kept copy. Fields not yet touched follow the fresh one.
    values: pick(team, Object.keys(teamSchema.fields)),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    write: { mutateAsync: save },
    // Only what changed is sent, so it cannot undo another leader's edit.
    prepare: (values) => pick(values, [...Object.keys(dirtyFields), ...inDoubt.current]),
    pictures,
    onSaved,
  });
  const { dirtyFields } = form.formState;
  const picturesChanged = removed.length > 0 || Object.values(pictures).some(Boolean);

  return {
    ...form,
    unsaved: Object.keys(dirtyFields).length > 0 || picturesChanged,
    owner: team,
    pictures: { ...sending, ...pictures },
    setPicture: (kind, picture) => setPictures((held) => ({ ...held, [kind]: picture })),
  };
}
