import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { respondingTeamId, whyNotStep } from '#rules/challenges.js';
import { problemText } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { CameIn } from '../../../components/form/CameIn';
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
  // The turn may pass to the other team while the sheet is open.
  const [teamId] = useState(respondingTeamId(challenge));
  const form = useTermsForm({
    current: { version, proposedAt, groundId, locationText: locationText ?? '' },
    together: ['groundId', 'locationText'],
    write: useChallengeStep(id),
    prepare: (typed) => ({ ...typed, step: 'counter', version: form.seen.version }),
    onSaved: onClose,
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty, form);
  const close = useCloseGuard(isDirty, onClose, form);
  const terms = t('matches.pair', {
    first: formatWhen(proposedAt, now),
    second: placeOf(challenge) ?? t('matches.noLocation'),
  });
  const obstacle = whyNotStep({ ...challenge, challenge, step: 'counter', now });
  const isOver = Boolean(form.cameIn && obstacle);

  return (
    <Sheet visible title={t('challenges.counterTitle')} onClose={close}>
      <Callout
        tone="neutral"
        icon="calendar-clock"
        title={t('challenges.onTheTable')}
        message={terms}
      />
      <WhenAndWhere form={form} sport={challenge.fromTeam.sport} teamId={teamId} />
      {isOver ? (
        <Callout
          tone="warning"
          title={t('common.cameIn.title')}
          message={
            obstacle.code === 'not_your_turn'
              ? t('challenges.alreadyCountered', { terms })
              : problemText(obstacle)
          }
        />
      ) : (
        <CameIn form={form} message={t('challenges.nowProposed', { terms })} />
      )}
      <Failure error={form.cameIn ? null : form.failure} onRetry={form.submit} />
      {isOver ? (
        <Button variant="secondary" title={t('challenges.backToIt')} onPress={onClose} />
      ) : (
        <Button write title={t('challenges.sendCounter')} busy={form.busy} onPress={form.submit} />
      )}
    </Sheet>
  );
}
