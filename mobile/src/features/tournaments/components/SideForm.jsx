import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lookUpSchema } from '#rules/schemas/teams.js';
import { namedSideSchema } from '#rules/schemas/tournaments.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Segments } from '../../../components/Segments';

const FIELDS = { username: { icon: 'at', ...VERBATIM }, name: { autoCapitalize: 'words' } };

function useFieldForm(name, schema, write) {
  const onSaved = () => form.reset();
  const form = useWriteForm({ schema, defaultValues: { [name]: '' }, write, onSaved });
  return form;
}

/**
 * Sends a team's `{username}` or any side's `{name}` through `write`, then empties for the next.
 * `context` picks another wording of the labels.
 */
export function SideForm({ title, write, context }) {
  const { t } = useTranslation();
  const [name, setName] = useState('username');
  const forms = {
    username: useFieldForm('username', lookUpSchema, write),
    name: useFieldForm('name', namedSideSchema, write),
  };
  const form = forms[name];
  const toOption = (value) => ({ value, label: t(`tournaments.side.${value}.choice`) });
  return (
    <>
      <Segments
        label={t('tournaments.side.kind')}
        options={Object.keys(FIELDS).map(toOption)}
        value={name}
        onChange={setName}
      />
      <FormText
        key={name}
        form={form}
        name={name}
        label={t(`tournaments.side.${name}.label`, { context })}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        {...FIELDS[name]}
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
