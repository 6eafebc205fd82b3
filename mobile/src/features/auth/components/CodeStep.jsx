import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIGN_IN } from '#rules/limits.js';
import { cleanCode, verifyCodeSchema } from '#rules/schemas/auth.js';
import { MINUTE } from '#rules/time.js';
import { useConfig } from '../../../api/deployment';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { sizes, type } from '../../../theme/tokens';
import { useVerifyCode } from '../queries';
import { Resend } from './Resend';
import { Step } from './Step';
import { SuspendedHelp } from './SuspendedHelp';

/** `request` is what `useCodeRequest` holds. */
export function CodeStep({ request, onResent, onSignedIn, onChangeContact }) {
  const { contact, askedAt, sent, retryKey } = request;
  const { t } = useTranslation();
  const onConsole = useConfig().data?.signIn.console;
  const form = useWriteForm({
    schema: verifyCodeSchema,
    defaultValues: { contact, code: '' },
    write: useVerifyCode(retryKey),
    fieldOf: { wrong_code: 'code' },
    onSaved: onSignedIn,
  });
  const whereSent = onConsole ? 'auth.printedFor' : 'auth.sentTo';
  const minutes = SIGN_IN.codeLifetime / MINUTE;
  return (
    <>
      <Step
        title={t('auth.codeTitle')}
        intro={t(sent ? whereSent : 'auth.alreadyAsked', { contact, minutes })}
      >
        <FormText
          form={form}
          name="code"
          label={t('auth.code')}
          placeholder={'•'.repeat(SIGN_IN.codeDigits)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          inputStyle={styles.code}
          onChangeText={(typed) => cleanCode(typed).length === SIGN_IN.codeDigits && form.submit()}
          onSubmitEditing={form.submit}
        />
        <Failure error={form.failure} onRetry={form.submit} />
        <Button write title={t('auth.verify')} busy={form.busy} onPress={form.submit} />
        <Resend contact={contact} askedAt={askedAt} onResent={onResent} />
      </Step>
      {form.failure?.code === 'suspended' && <SuspendedHelp />}
      <Button
        variant="quiet"
        icon="arrow-left"
        title={t('auth.changeContact')}
        onPress={onChangeContact}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...type.code, minHeight: sizes.row, textAlign: 'center' },
});
