import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../api/online';
import { CappedList } from '../../../components/CappedList';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useFindTeam } from '../../teams/queries';
import { useSetWinner } from '../queries';
import { Entrant } from './Entrant';
import { SideForm } from './SideForm';

/** The winner is one of the listed sides, or another by its username or name. Mount it to open it. */
export function WinnerSheet({ tournament, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const find = useFindTeam();
  const crowning = useSetWinner(tournament.id, { onSuccess: onClose });

  async function choose(name, side) {
    const agreed = await confirm({
      title: t('tournaments.winnerQuestion', { team: name }),
      message: t('tournaments.winnerConsequence'),
      confirmTitle: t('tournaments.confirmWinner'),
    });
    if (agreed) crowning.mutate(side);
  }

  async function chooseTyped({ username, name }) {
    if (name) return choose(name, { name });
    const team = await find.mutateAsync({ username });
    return choose(team.name, { teamId: team.id });
  }

  return (
    <Sheet visible title={t('tournaments.whoWon')} onClose={onClose}>
      <Failure error={crowning.error} onRetry={crowning.retry} />
      <CappedList
        items={tournament.teams}
        gap={0}
        renderItem={(team) => (
          <Entrant
            key={team.entryId}
            team={team}
            disabled={!online || crowning.isPending}
            onPress={() => choose(team.name, { entryId: team.entryId })}
          />
        )}
      />
      <Section title={t('tournaments.unlistedWinner')}>
        <SideForm
          context="winner"
          title={t('tournaments.chooseTeam')}
          write={{ mutateAsync: chooseTyped }}
        />
      </Section>
    </Sheet>
  );
}
