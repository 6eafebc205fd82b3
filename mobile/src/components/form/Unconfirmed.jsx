import { useTranslation } from 'react-i18next';
import { Callout } from '../Callout';
import { Failure } from '../Failure';

/**
 * Stands in for a creating form's fields while it is `unconfirmed`. What was typed in them then
 * would belong either to that record or to a new one, and nobody can yet say which.
 */
export function Unconfirmed({ form: { unconfirmed }, action }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      icon="timer-sand"
      title={t('common.unconfirmed.title', { name: unconfirmed.name })}
      message={t('common.unconfirmed.message')}
      action={action}
    />
  );
}

/** The same with Retry, for a form that has no capsule to hold one. */
export function UnconfirmedForm({ form }) {
  const { t } = useTranslation();
  const retry = { write: true, title: t('common.retry'), busy: form.busy, onPress: form.submit };
  return (
    <>
      <Unconfirmed form={form} action={retry} />
      <Failure error={form.failure} />
    </>
  );
}
