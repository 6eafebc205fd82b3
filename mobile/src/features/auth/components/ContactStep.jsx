import { useTranslation } from 'react-i18next';
import { SIGN_IN } from '#rules/limits.js';
import { requestCodeSchema } from '#rules/schemas/auth.js';
import { useConfig } from '../../../api/deployment';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { useRequestCode } from '../queries';
import { Step } from './Step';

const INPUTS = {
  either: { icon: 'account-outline', inputMode: 'email', autoComplete: 'username' },
  email: { icon: 'email-outline', inputMode: 'email', autoComplete: 'email' },
  sms: { icon: 'phone-outline', inputMode: 'tel', autoComplete: 'tel' },
};

function acceptedKind(signIn) {
  if (!signIn || signIn.email === signIn.sms) return 'either';
  return signIn.email ? 'email' : 'sms';
}

export function ContactStep({ contact, onAsked }) {
  const { t } = useTranslation();
  const kind = acceptedKind(useConfig().data?.signIn);
  const form = useWriteForm({
    schema: requestCodeSchema,
    defaultValues: { contact },
    write: useRequestCode(),
    fieldOf: {
      bad_contact: 'contact',
      use_email: 'contact',
      use_phone: 'contact',
      foreign_number: 'contact',
      landline: 'contact',
    },
    onSaved: (asked, values) => onAsked({ ...asked, contact: values.contact }),
  });
  return (
    <Step title={t('auth.title')} intro={t('auth.intro', { digits: SIGN_IN.codeDigits })}>
      <FormText
        form={form}
        name="contact"
        label={t(`auth.contact.${kind}`)}
        placeholder={t(`auth.example.${kind}`)}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...INPUTS[kind]}
        {...VERBATIM}
      />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('auth.sendCode')} busy={form.busy} onPress={form.submit} />
    </Step>
  );
}
