import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { cancelTournamentSchema } from '#rules/schemas/tournaments.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { useCallOff } from '../queries';

/** The organiser's way to call a tournament off, with a reason for its teams. */
export function CallOff({ id }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        write
        variant="danger"
        icon="cancel"
        title={t('tournaments.callOff.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReasonSheet id={id} onClose={() => setOpen(false)} />}
    </>
  );
}

function ReasonSheet({ id, onClose }) {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: cancelTournamentSchema,
    current: { reason: '' },
    write: useCallOff(id),
    onSaved: onClose,
  });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  return (
    <Sheet visible title={t('tournaments.callOff.question')} onClose={close}>
      <FormText
        autoFocus
        multiline
        form={form}
        name="reason"
        label={t('tournaments.callOff.reason')}
        hint={t('tournaments.callOff.warning')}
        max={MAX_LENGTH.note}
      />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        variant="danger"
        title={t('tournaments.callOff.confirm')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
