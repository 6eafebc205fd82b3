import { lookUpSchema } from '#rules/schemas/teams.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { useWriteForm } from '../../../components/form/useWriteForm';

/** Sends a team's `{username}` through `write`, then empties itself for the next one. */
export function UsernameForm({ label, title, write }) {
  const form = useWriteForm({
    schema: lookUpSchema,
    defaultValues: { username: '' },
    write,
    fieldOf: { team_not_found: 'username', username_is_player: 'username' },
    onSaved: () => form.reset(),
  });
  return (
    <>
      <FormText
        form={form}
        name="username"
        label={label}
        icon="at"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        {...VERBATIM}
      />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        compact
        variant="secondary"
        title={title}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
