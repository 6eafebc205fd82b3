import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { whyNotCancelBooking } from '#rules/bookings.js';
import { MAX_LENGTH } from '#rules/limits.js';
import { SCOPES } from '#rules/matches.js';
import { cancelBookingSchema } from '#rules/schemas/grounds.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormText } from '../../../components/form/FormText';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { useCancelBooking } from '../queries';

/** The form outlives its sheet, so closing that keeps the reason. */
export function CancelAsOwner({ booking, now }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useWriteForm({
    schema: cancelBookingSchema,
    defaultValues: { reason: '', scope: 'this' },
    write: useCancelBooking(booking),
  });
  const scope = useWatch({ control: form.control, name: 'scope' });
  if (whyNotCancelBooking({ booking, asOwner: true, now })) return null;
  const action = { write: true, variant: 'danger', title: t('bookings.cancel.action') };
  return (
    <>
      <Button {...action} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('bookings.cancel.question', { context: scope })}
        onClose={() => setOpen(false)}
      >
        {booking.weeklyId ? (
          <FormChoice
            form={form}
            name="scope"
            segments
            label={t('bookings.cancel.scope.label')}
            options={SCOPES.map((value) => ({ value, label: t(`bookings.cancel.scope.${value}`) }))}
          />
        ) : null}
        <FormText
          form={form}
          name="reason"
          label={t('bookings.cancel.reason')}
          hint={t(booking.userId ? 'bookings.cancel.reasonHint' : 'bookings.cancel.notTold')}
          max={MAX_LENGTH.note}
          optional
          multiline
        />
        <Failure error={form.failure} onRetry={form.submit} />
        <Button {...action} busy={form.busy} onPress={form.submit} />
      </Sheet>
    </>
  );
}
