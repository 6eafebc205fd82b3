import { profileSchema } from '#rules/schemas/users.js';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useMe, useSaveProfile } from './queries';

const NEW_PROFILE = {
  displayName: '',
  username: '',
  role: 'player',
  cityId: null,
  sports: [],
  skill: 'intermediate',
};

export function useProfileForm(onSaved) {
  const start = useMe() ?? NEW_PROFILE;
  return useWriteForm({
    schema: profileSchema,
    defaultValues: Object.fromEntries(Object.keys(NEW_PROFILE).map((name) => [name, start[name]])),
    write: useSaveProfile(),
    fieldOf: { username_taken: 'username' },
    onSaved,
  });
}
