import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { useBar } from '../queries';

/** Bars a player from all of the owner's grounds, or lifts the bar. */
export function BarButton({ player: { userId, displayName, barred }, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const write = useBar(userId, { onSuccess: onDone });
  async function toggle() {
    const question = {
      title: t('bookings.bar.question', { name: displayName }),
      message: t('bookings.bar.consequence'),
      confirmTitle: t('bookings.bar.confirm'),
      danger: true,
    };
    if (barred || (await confirm(question))) write.mutate(!barred);
  }
  return (
    <>
      <Failure error={write.error} onRetry={write.retry} />
      <Button
        write
        compact
        variant={barred ? 'secondary' : 'quiet'}
        title={t(barred ? 'bookings.bar.lift' : 'bookings.bar.action')}
        busy={write.isPending}
        onPress={toggle}
      />
    </>
  );
}
