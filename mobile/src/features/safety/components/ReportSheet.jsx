import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { reportSchema } from '#rules/schemas/reports.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { useSendReport } from '../queries';

export function ReportSheet({ kind, id, onSent, onClose }) {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: reportSchema,
    defaultValues: { kind, id, reason: '' },
    write: useSendReport(),
    onSaved: onSent,
  });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  return (
    <Sheet visible title={t(`safety.report.title.${kind}`)} onClose={close}>
      <FormText
        autoFocus
        multiline
        form={form}
        name="reason"
        label={t('safety.report.reason')}
        placeholder={t('safety.report.example')}
        hint={t('safety.report.hint')}
        max={MAX_LENGTH.description}
      />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('safety.report.send')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
