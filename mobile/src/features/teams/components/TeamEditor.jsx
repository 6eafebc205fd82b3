import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRetryable } from '../../../api/errors';
import { Capsule } from '../../../components/Capsule';
import { Failure } from '../../../components/Failure';
import { CameIn } from '../../../components/form/CameIn';
import { Page } from '../../../components/Page';
import { colors, radii } from '../../../theme/tokens';
import { TeamFields } from './TeamFields';
import { TeamPreview } from './TeamPreview';

/** The page of a team form. `summary` holds the capsule's words, and `children` lead the page. */
export function TeamEditor({ header, form, summary, creates, children }) {
  const { t } = useTranslation();
  const title = creates ? 'teams.create' : 'teams.save';
  const canRetry = form.unconfirmed || (form.failure && isRetryable(form.failure));
  const action = {
    write: true,
    title: t(canRetry ? 'common.retry' : title),
    busy: form.busy,
    onPress: form.submit,
  };
  // The field at fault may be scrolled out of sight, and a picker cannot take the focus.
  const [faulty] = Object.keys(form.formState.errors);
  const pointer = faulty && {
    caption: t('teams.form.check', { field: t(`teams.form.${faulty}`) }),
    captionColor: 'error',
  };
  const capsule = (
    <>
      {form.failure ? (
        <View style={styles.backing}>
          <Failure error={form.failure} />
        </View>
      ) : null}
      <Capsule {...summary} {...pointer} action={action} />
    </>
  );
  return (
    <Page header={header} capsule={capsule}>
      {children}
      <TeamPreview form={form} />
      {form.unconfirmed ? null : <TeamFields form={form} />}
      <CameIn form={form} />
    </Page>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.field, backgroundColor: colors.page },
});
