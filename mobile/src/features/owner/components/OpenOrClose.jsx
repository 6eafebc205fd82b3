import { useTranslation } from 'react-i18next';
import { consequencesOf } from '#rules/consequences.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useAskThenWrite } from '../../../components/useAskThenWrite';
import { useSaveGround } from '../queries';

/** `query` is the ground's. */
export function OpenOrClose({ query }) {
  const { t } = useTranslation();
  const ask = useAskThenWrite();
  const { id, name, active, futureBookingCount } = query.data;
  const save = useSaveGround(id);

  const question = (count) => ({
    title: t('owner.close.question', { name }),
    message: t('owner.close.consequence', { count: Number(count) }),
    confirmTitle: t('owner.close.title'),
    cancelTitle: t('owner.close.keep'),
    danger: true,
  });
  const shown = consequencesOf.closing(futureBookingCount);
  const close = () => ask({ write: save, input: { active: false }, shown, question });

  const action = active
    ? { variant: 'danger', title: t('owner.close.title'), onPress: close }
    : { title: t('owner.reopen'), onPress: () => save.mutate({ active: true }) };
  return (
    <>
      {!active && (
        <Callout
          tone="warning"
          title={t('problems.ground_closed')}
          message={t('owner.closedHint')}
        />
      )}
      <Failure error={save.error} onRetry={save.retry} />
      <Button write busy={save.isPending} {...action} />
    </>
  );
}
