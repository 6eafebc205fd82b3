import { CappedList } from '../../../components/CappedList';
import { useRequestList } from '../useRequestList';
import { RequestCard } from './RequestCard';
import { RequestsSummary } from './RequestsSummary';
import { UndoList } from './UndoList';

/** The requests that wait for a team's leaders. */
export function RequestsPanel({ team }) {
  const requests = useRequestList(team);
  return (
    <>
      <RequestsSummary team={team} requests={requests} />
      <CappedList
        items={requests.cards}
        renderItem={(card) => (
          <RequestCard key={card.person.userId} members={team.members} {...card} />
        )}
      />
      <UndoList team={team} endReason="declined" />
    </>
  );
}
