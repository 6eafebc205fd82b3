import { useTranslation } from 'react-i18next';
import { SCOPES } from '#rules/matches.js';
import { isWeekly } from '#rules/series.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { CameIn } from '../../../components/form/CameIn';
import { FormChoice } from '../../../components/form/FormChoice';
import { Sheet } from '../../../components/Sheet';

/**
 * The fields of a `useEditForm`, then for a week of a series which weeks they are for, then Save.
 * `action` holds other props for that button, and `onwardHint` says what `following` would do.
 * `news` holds props for `CameIn`. A `tall` sheet keeps its height, and Save at its foot.
 */
export function EditSheet({ match, form, title, action, onwardHint, news, tall, children }) {
  const { t } = useTranslation();
  const { startAt } = match;
  const isCancelled = match.status === 'cancelled' && !form.isUnanswered;
  const hints = {
    this: t('matchEdits.scope.thisHint', { startAt }),
    following:
      onwardHint ??
      t(form.hasChanges ? 'matchEdits.scope.changeHint' : 'matchEdits.scope.copyHint', { startAt }),
  };
  // A refusal that came with news is explained by it.
  const failure = form.cameIn && !form.isUnanswered ? null : form.failure;
  const save = (
    <Button
      write
      title={t('matchEdits.save')}
      busy={form.busy}
      onPress={form.submit}
      {...action}
      disabled={isCancelled || action?.disabled}
    />
  );
  return (
    <Sheet visible tall={tall} title={title} footer={tall && save} onClose={form.close}>
      {children}
      {isWeekly(match) ? (
        <FormChoice
          form={form}
          name="scope"
          label={t('matchEdits.scope.label')}
          hint={hints[form.scope]}
          options={SCOPES.map((value) => ({ value, label: t(`matchEdits.scope.${value}`) }))}
          segments
        />
      ) : null}
      <CameIn form={form} {...news} />
      {isCancelled ? (
        <Callout
          tone="warning"
          title={t('problems.match_cancelled')}
          message={match.cancelReason}
        />
      ) : (
        <Failure error={failure} onRetry={form.submit} />
      )}
      {!tall && save}
    </Sheet>
  );
}
