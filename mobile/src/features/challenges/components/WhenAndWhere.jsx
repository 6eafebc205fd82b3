import { useTranslation } from 'react-i18next';
import { CHALLENGE_LEAD, MAX_LENGTH } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { FormText } from '../../../components/form/FormText';
import { getZone } from '../../../utils/clock';
import { FormGround } from '../../grounds/components/FormGround';

/** The fields that a challenge and a counter-proposal share. */
export function WhenAndWhere({ form, sport }) {
  const { t } = useTranslation();
  const city = getZone().split('/').at(-1).replaceAll('_', ' ');

  // A ground replaces the place that was proposed before, but not what the user has typed.
  function dropOldPlace() {
    const isOld = form.getValues('locationText') === form.formState.defaultValues.locationText;
    if (isOld) form.setValue('locationText', '', { shouldDirty: true });
  }

  return (
    <>
      <FormDateTime
        form={form}
        name="proposedAt"
        label={t('challenges.form.when')}
        hint={t('challenges.form.whenHint', { city, hours: CHALLENGE_LEAD / HOUR })}
      />
      <FormGround form={form} sport={sport} onChosen={dropOldPlace} />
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
