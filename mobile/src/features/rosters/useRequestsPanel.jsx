import { rowHeights } from '../../theme/tokens';
import { RequestCard } from './components/RequestCard';
import { RequestsSummary } from './components/RequestsSummary';
import { useRequestList } from './useRequestList';

/** The requests that wait for a team's leaders, as a page's `list` with the `head` above it. */
export function useRequestsPanel(team, isOpen) {
  const requests = useRequestList(team, isOpen);
  return {
    head: <RequestsSummary team={team} requests={requests} />,
    rows: requests.cards.map((card) => (
      <RequestCard key={`request ${card.person.userId}`} {...card} />
    )),
    rowHeight: rowHeights.request,
  };
}
