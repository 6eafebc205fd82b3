import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { blockSchema } from '#rules/schemas/grounds.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { formatTime } from '../../../utils/time';
import { dateOf, datedUnlessOn } from '../../grounds/days';
import { useBlock } from '../queries';

/** Blocks from the first of `slots` to the end of any of them. Mount it to open it. */
export function BlockSheet({ groundId, slots, onClose }) {
  const { t } = useTranslation();
  const [{ startAt, endAt }] = slots;
  const form = useWriteForm({
    schema: blockSchema,
    defaultValues: { startAt, endAt, reason: '' },
    write: useBlock(groundId),
    onSaved: onClose,
  });
  const close = useCloseGuard(Boolean(form.formState.dirtyFields.reason), onClose, form);
  // At a court that never shuts, the same time of day can come twice.
  const timeText = (at) => datedUnlessOn(dateOf(startAt), { startAt: at }, formatTime(at));
  return (
    <Sheet visible title={t('owner.block.from', { startAt })} onClose={close}>
      <FormChoice
        form={form}
        name="endAt"
        label={t('owner.block.until')}
        options={slots.map((slot) => ({ value: slot.endAt, label: timeText(slot.endAt) }))}
      />
      <FormText
        form={form}
        name="reason"
        label={t('owner.block.reason')}
        placeholder={t('owner.block.reasonPlaceholder')}
        hint={t('owner.block.reasonHint')}
        max={MAX_LENGTH.note}
        optional
      />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('owner.block.confirm')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
