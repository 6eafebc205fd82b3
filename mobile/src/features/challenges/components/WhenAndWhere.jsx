import { useTranslation } from 'react-i18next';
import { CHALLENGE_LEAD, MAX_LENGTH } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { FormText } from '../../../components/form/FormText';
import { getZone } from '../../../utils/clock';

/** The fields that a challenge and a counter-proposal share. */
export function WhenAndWhere({ form }) {
  const { t } = useTranslation();
  const city = getZone().split('/').at(-1).replaceAll('_', ' ');
  return (
    <>
      <FormDateTime
        form={form}
        name="proposedAt"
        label={t('challenges.form.when')}
        hint={t('challenges.form.whenHint', { city, hours: CHALLENGE_LEAD / HOUR })}
      />
      <FormText
        form={form}
        name="locationText"
        label={t('challenges.form.location')}
        placeholder={t('challenges.form.locationPlaceholder')}
        icon="map-marker-outline"
        max={MAX_LENGTH.location}
        optional
      />
    </>
  );
}
