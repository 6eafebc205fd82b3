import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isLeader } from '#rules/roster.js';
import { suggestUsername } from '#rules/usernames.js';
import { useMe } from '../profile/queries';
import { useCreateTeam, useMyTeams } from './queries';
import { useTeamForm } from './useTeamForm';

/** A `useTeamForm` that starts from the profile, and keeps all that it holds in `draft`. */
export function useNewTeamForm(draft, onSaved) {
  const me = useMe();
  const { sports, skill, cityId } = me;
  const blank = { name: '', username: '', description: '', sport: sports[0], skill, cityId };
  const { attempt, keep } = draft;
  const pictures = draft.pictures ?? {};
  const [resumed, setResumed] = useState(Boolean(draft.fields) || hasAny(pictures));
  const ownUsername = useRef(draft.fields?.ownUsername ?? false);

  const myTeams = useMyTeams().data;
  // `olderIds` tell a team that this draft made from those that the user had already.
  const olderIds = attempt ? attempt.olderIds : myTeams?.map((team) => team.id);
  const keepAttempt = (next) =>
    keep('attempt', next.tries.length > 0 ? { ...next, olderIds } : null);

  const form = useTeamForm({
    defaultValues: draft.fields?.values ?? blank,
    write: useCreateTeam({ attempt, keep: keepAttempt }),
    pictures,
    onSaved(team) {
      draft.end();
      onSaved(team);
    },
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

  // The team that an unanswered try turns out to have made.
  const tries = attempt?.tries ?? [];
  const triedUsernames = tries.map((tried) => tried.username);
  const isNew = (team) =>
    olderIds ? !olderIds.includes(team.id) : triedUsernames.includes(team.username);
  const isOwn = (team) => team.createdBy === me.id && isLeader(team.viewer.role);
  const landed = attempt ? myTeams?.find((team) => isNew(team) && isOwn(team)) : undefined;

  function startOver() {
    ownUsername.current = false;
    form.reset(blank);
    keep('pictures', null);
    // A try whose fate is unknown is carried on, or starting over could make a second team.
    if (landed) keep('attempt', null);
    setResumed(false);
  }

  return {
    ...form,
    started: typed || hasAny(pictures),
    resumed,
    startOver,
    owner: landed,
    triedUsernames,
    pictures,
    setPicture: (kind, picture) => keep('pictures', { ...pictures, [kind]: picture }),
    // An emptied field goes back to following the name.
    onUsernameChosen: (text) => (ownUsername.current = text !== ''),
  };
}

const hasAny = (pictures) => Object.values(pictures).some(Boolean);
