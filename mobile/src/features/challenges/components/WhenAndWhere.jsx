import { useTranslation } from 'react-i18next';
import { CHALLENGE_LEAD } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { zoneCity } from '../../../utils/time';
import { FormVenue } from '../../grounds/components/FormVenue';

/** The fields that a challenge and a counter-proposal share. */
export function WhenAndWhere({ form, sport }) {
  const { t } = useTranslation();
  return (
    <>
      <FormDateTime
        form={form}
        name="proposedAt"
        label={t('challenges.form.when')}
        hint={t('challenges.form.whenHint', { city: zoneCity(), hours: CHALLENGE_LEAD / HOUR })}
      />
      <FormVenue form={form} sport={sport} />
    </>
  );
}
