import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { space } from '../../../theme/tokens';

/** The `username` of a form whose write is `find`, with a button titled `action`. Typing drops the result. */
export function LookUpField({ form, find, action, ...field }) {
  return (
    <>
      <FormText
        form={form}
        name="username"
        icon="at"
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={() => form.busy || find.reset()}
        onSubmitEditing={form.submit}
        trailing={
          <Button
            write
            compact
            variant="secondary"
            title={action}
            busy={form.busy}
            onPress={form.submit}
            style={styles.action}
          />
        }
        {...VERBATIM}
        {...field}
      />
      <Failure error={form.failure} onRetry={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: space.xxs - space.md, paddingHorizontal: space.lg },
});
