import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useSetWinner } from '../queries';

/** Offers the organiser whoever won the final or the table, to name as the winner in one tap. */
export function ChampionOffer({ tournament: { id, status, champion, winner } }) {
  const { t } = useTranslation();
  const write = useSetWinner(id);
  if (!champion || champion.entryId === winner?.entryId) return null;
  const { entryId, name } = champion;
  if (status !== 'completed') {
    return (
      <Callout
        icon="trophy-outline"
        title={t('draws.champion', { name })}
        message={t('draws.championWaits')}
      />
    );
  }
  return (
    <>
      <Failure error={write.error} onRetry={write.retry} />
      <Button
        write
        icon="trophy-outline"
        title={t('draws.nameWinner', { name })}
        busy={write.isPending}
        onPress={() => write.mutate({ entryId })}
      />
    </>
  );
}
