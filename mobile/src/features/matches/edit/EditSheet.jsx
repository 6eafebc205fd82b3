import { useTranslation } from 'react-i18next';
import { SCOPES } from '#rules/matches.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { CameIn } from '../../../components/form/CameIn';
import { FormChoice } from '../../../components/form/FormChoice';
import { Sheet } from '../../../components/Sheet';

/**
 * The fields of a `useEditForm`, then for a week of a series which weeks they are for, then Save.
 * `action` holds other props for that button, and `onwardHint` says what `following` would do.
 */
export function EditSheet({ match, form, title, action, onwardHint, children }) {
  const { t } = useTranslation();
  const { startAt } = match;
  const hints = {
    this: t('matchEdits.scope.thisHint', { startAt }),
    following:
      onwardHint ??
      t(form.hasChanges ? 'matchEdits.scope.changeHint' : 'matchEdits.scope.copyHint', { startAt }),
  };
  return (
    <Sheet visible title={title} onClose={form.close}>
      {children}
      {match.seriesId ? (
        <FormChoice
          form={form}
          name="scope"
          label={t('matchEdits.scope.label')}
          hint={hints[form.scope]}
          options={SCOPES.map((value) => ({ value, label: t(`matchEdits.scope.${value}`) }))}
          segments
        />
      ) : null}
      <CameIn form={form} />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        title={t('matchEdits.save')}
        busy={form.busy}
        onPress={form.submit}
        {...action}
      />
    </Sheet>
  );
}
