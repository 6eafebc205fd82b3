import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { profileSchema } from '#rules/schemas/users.js';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useCreateProfile, useSuggestedUsername } from './queries';

const BLANK = {
  displayName: '',
  username: '',
  role: 'player',
  cityId: null,
  sports: [],
  skill: 'intermediate',
};

/**
 * A `useWriteForm` that keeps what is typed in `draft`. The username follows the name until the
 * user types their own, and the city and sport start from `team`, if one has invited them.
 */
export function useProfileSetupForm(draft, team) {
  const { fields, keepFields, keepSubmitted } = draft;
  const create = useCreateProfile();
  const form = useWriteForm({
    schema: profileSchema,
    defaultValues: { ...BLANK, ...fields?.values },
    write: {
      mutateAsync(profile) {
        keepSubmitted(true);
        return create.mutateAsync(profile);
      },
    },
    fieldOf: { username_taken: 'username' },
  });
  const { control, getValues, setValue, getFieldState } = form;
  const values = useWatch({ control });
  const [ownUsername, setOwnUsername] = useState(fields?.ownUsername ?? false);
  useEffect(() => keepFields({ values, ownUsername }), [keepFields, values, ownUsername]);

  const offer = useEffectEvent((name, value) =>
    setValue(name, value, { shouldValidate: getFieldState(name).invalid }),
  );

  const suggestion = useSuggestedUsername(values.displayName);
  const follow = useEffectEvent(() => ownUsername || offer('username', suggestion));
  useEffect(() => void follow(), [suggestion]);

  const { cityId, sport } = team ?? {};
  useEffect(() => {
    if (cityId && !getValues('cityId')) offer('cityId', cityId);
    if (sport && getValues('sports').length === 0) offer('sports', [sport]);
  }, [cityId, sport, getValues]);

  // An emptied field follows the name again, from its next change.
  return { ...form, onUsernameTyped: (text) => setOwnUsername(text !== '') };
}
