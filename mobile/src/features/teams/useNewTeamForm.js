import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { teamSchema } from '#rules/schemas/teams.js';
import { suggestUsername } from '#rules/usernames.js';
import { useCreation } from '../../api/creations';
import { useMe } from '../../api/me';
import { useWriteForm } from '../../components/form/useWriteForm';
import { teamCreation } from './teamCreation';

/** The form for a new team, which starts from the profile and keeps all that it holds in `draft`. */
export function useNewTeamForm(draft, onCreated) {
  const me = useMe();
  const { sports, skill, cityId } = me;
  const blank = { name: '', username: '', description: '', sport: sports[0], skill, cityId };
  const { keep } = draft;
  const pictures = draft.pictures ?? {};
  const [resumed] = useState(Boolean(draft.fields) || hasAny(pictures));
  const ownUsername = useRef(draft.fields?.ownUsername ?? false);

  const creation = useCreation(teamCreation, { formId: draft.id, extras: pictures });
  async function mutateAsync(team) {
    // The id ties the stored draft to this try, should the reply outlast the screen.
    await keep('id', draft.id);
    return creation.mutateAsync(team);
  }

  const { created, unconfirmed } = creation;
  const finish = useEffectEvent((team) => {
    draft.end();
    onCreated(team);
  });
  useEffect(() => {
    if (created) finish(created);
  }, [created]);

  const form = useWriteForm({
    schema: teamSchema,
    fieldOf: { username_taken: 'username' },
    defaultValues: draft.fields?.values ?? blank,
    write: { mutateAsync },
  });
  const { control, setValue, getFieldState } = form;
  const values = useWatch({ control });
  const { name, sport } = values;

  useEffect(() => {
    if (ownUsername.current) return;
    setValue('username', suggestUsername(name, { captain: me.username, sport }), {
      shouldValidate: getFieldState('username').invalid,
    });
  }, [name, sport, me.username, setValue, getFieldState]);

  const typed = Object.keys(blank).some((field) => values[field] !== blank[field]);
  useEffect(() => {
    keep('fields', typed ? { values, ownUsername: ownUsername.current } : null);
  }, [keep, typed, values]);

  return {
    ...form,
    started: typed || hasAny(pictures),
    resumed,
    unconfirmed,
    pictures,
    setPicture: (kind, picture) => keep('pictures', { ...pictures, [kind]: picture }),
    // An emptied field goes back to following the name.
    onUsernameChosen: (text) => (ownUsername.current = text !== ''),
  };
}

const hasAny = (pictures) => Object.values(pictures).some(Boolean);
