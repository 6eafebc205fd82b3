import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { useSaveGround } from '../queries';

/** `query` is the ground's. */
export function OpenOrClose({ query }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id, name, active } = query.data;
  const save = useSaveGround(id);
  const [isCounting, setCounting] = useState(false);

  async function close() {
    // The question names how many bookings it cancels, so it must not go by a kept copy.
    setCounting(true);
    const { data } = await query.refetch();
    setCounting(false);
    const agreed = await confirm({
      title: t('owner.close.question', { name }),
      message: t('owner.close.consequence', { count: data.futureBookingCount }),
      confirmTitle: t('owner.close.title'),
      cancelTitle: t('owner.close.keep'),
      danger: true,
    });
    if (agreed) save.mutate({ active: false });
  }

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
      <Button write busy={isCounting || save.isPending} {...action} />
    </>
  );
}
