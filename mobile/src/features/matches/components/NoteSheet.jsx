import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { availabilitySchema } from '#rules/schemas/matches.js';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';

const resolver = yupResolver(availabilitySchema.pick(['note']));

export function NoteSheet({ note, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { note: note ?? '' } });
  const close = useCloseGuard(form.formState.isDirty, onClose);
  const save = form.handleSubmit((values) => {
    onSave({ note: values.note ?? null });
    onClose();
  });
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
      <Button write title={t('matches.note.save')} onPress={() => save()} />
    </Sheet>
  );
}
