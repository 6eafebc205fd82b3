import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../api/online';
import { CappedList } from '../../../components/CappedList';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Sheet } from '../../../components/Sheet';
import { useFindTeam } from '../../teams/queries';
import { useSetWinner } from '../queries';
import { Entrant } from './Entrant';
import { UsernameForm } from './UsernameForm';

/** The winner is one of the listed teams, or another by its username. Mount it to open it. */
export function WinnerSheet({ tournament, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const find = useFindTeam();
  const crowning = useSetWinner(tournament.id, { onSuccess: onClose });

  async function choose(team) {
    const agreed = await confirm({
      title: t('tournaments.winnerQuestion', { team: team.name }),
      message: t('tournaments.winnerConsequence'),
      confirmTitle: t('tournaments.confirmWinner'),
    });
    if (agreed) crowning.mutate(team.id);
  }

  return (
    <Sheet visible title={t('tournaments.whoWon')} onClose={onClose}>
      <Failure error={crowning.error} onRetry={crowning.retry} />
      <CappedList
        items={tournament.teams}
        gap={0}
        renderItem={(team) => (
          <Entrant
            key={team.id}
            team={team}
            disabled={!online || crowning.isPending}
            onPress={() => choose(team)}
          />
        )}
      />
      <UsernameForm
        label={t('tournaments.winnerUsername')}
        title={t('tournaments.chooseTeam')}
        write={{ mutateAsync: (typed) => find.mutateAsync(typed).then(choose) }}
      />
    </Sheet>
  );
}
