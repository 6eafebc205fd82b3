import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Failure } from '../Failure';
import { CameIn } from './CameIn';

/** The end of a long form, where the field at fault may be scrolled out of sight. */
export function FormSubmit({ form, title }) {
  const { t } = useTranslation();
  const isFaulty = Object.keys(form.formState.errors).length > 0;
  return (
    <>
      {isFaulty && <Callout tone="error" message={t('common.checkFields')} />}
      <CameIn form={form} />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={title} busy={form.busy} onPress={form.submit} />
    </>
  );
}
