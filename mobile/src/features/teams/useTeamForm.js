import { teamSchema } from '#rules/schemas/teams.js';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useMe } from '../profile/queries';
import { useCreateTeam, useEditTeam } from './queries';

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/** Edits `team`, or with none creates one that starts from the user's profile. */
export function useTeamForm(team, onSaved) {
  const { sports, skill, cityId } = useMe();
  const start = team ?? {
    name: '',
    username: '',
    description: '',
    sport: sports[0],
    skill,
    cityId,
  };
  const create = useCreateTeam();
  const edit = useEditTeam(team?.id);
  const form = useWriteForm({
    schema: teamSchema,
    // The form may open on a kept copy. Fields not yet touched follow the fresh one.
    values: pick(start, Object.keys(teamSchema.fields)),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    write: team ? edit : create,
    // An edit sends only what changed, so it cannot undo another leader's.
    prepare: (values) => (team ? pick(values, Object.keys(dirtyFields)) : values),
    fieldOf: { username_taken: 'username' },
    onSaved,
  });
  const { dirtyFields } = form.formState;
  return form;
}
