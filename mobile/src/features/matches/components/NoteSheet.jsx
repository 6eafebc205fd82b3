import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { availabilitySchema } from '#rules/schemas/matches.js';
import { Button } from '../../../components/Button';
import { CameIn } from '../../../components/form/CameIn';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';

const schema = availabilitySchema.pick(['note']);

export function NoteSheet({ note, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema,
    current: { note: note ?? '' },
    // It is saved as a tap is, and shows a failure where the answer does.
    write: { mutateAsync: async (values) => void onSave({ note: values.note ?? null }) },
    onSaved: onClose,
  });
  const close = useCloseGuard(form.formState.isDirty, onClose);
  return (
    <Sheet visible title={t('matches.note.title')} onClose={close}>
      <FormText
        form={form}
        name="note"
        label={t('matches.note.label')}
        placeholder={t('matches.note.placeholder')}
        hint={t('matches.note.hint')}
        max={MAX_LENGTH.note}
        optional
        multiline
        autoFocus
      />
      <CameIn form={form} />
      <Button write title={t('matches.note.save')} onPress={form.submit} />
    </Sheet>
  );
}
