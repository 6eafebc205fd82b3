import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CHALLENGE_LEAD } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { zoneCity } from '../../../utils/time';
import { FormVenue } from '../../grounds/components/FormVenue';
import { ClashWarning } from '../../matches/components/ClashWarning';

/** The fields that a challenge and a counter-proposal share. `teamId` is the team that proposes. */
export function WhenAndWhere({ form, sport, teamId }) {
  const { t } = useTranslation();
  const proposedAt = useWatch({ control: form.control, name: 'proposedAt' });
  return (
    <>
      <FormDateTime
        form={form}
        name="proposedAt"
        label={t('challenges.form.when')}
        hint={t('challenges.form.whenHint', { city: zoneCity(), hours: CHALLENGE_LEAD / HOUR })}
      />
      <ClashWarning teamId={teamId} startAt={proposedAt} />
      <FormVenue form={form} sport={sport} />
    </>
  );
}
