import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useCloseGuard, useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';
import { formatWhen } from '../../../utils/time';
import { placeOf } from '../../grounds/placeOf';
import { useChallengeStep } from '../queries';
import { useTermsForm } from '../useTermsForm';
import { WhenAndWhere } from './WhenAndWhere';

/** Mount it to open it, so that it starts from the terms as they stand. */
export function CounterSheet({ challenge, now, onClose }) {
  const { t } = useTranslation();
  const { id, version, proposedAt, groundId, locationText } = challenge;
  const form = useTermsForm({
    defaultValues: { proposedAt, groundId, locationText: locationText ?? '' },
    write: useChallengeStep(id),
    prepare: (terms) => ({ ...terms, step: 'counter', version }),
    onSaved: onClose,
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty, form);
  const close = useCloseGuard(isDirty, onClose, form);

  return (
    <Sheet visible title={t('challenges.counterTitle')} onClose={close}>
      <Callout
        tone="neutral"
        icon="calendar-clock"
        title={t('challenges.onTheTable')}
        message={t('matches.pair', {
          first: formatWhen(proposedAt, now),
          second: placeOf(challenge) ?? t('matches.noLocation'),
        })}
      />
      <WhenAndWhere form={form} sport={challenge.fromTeam.sport} />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('challenges.sendCounter')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
