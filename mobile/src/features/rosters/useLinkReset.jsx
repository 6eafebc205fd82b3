import { useState } from 'react';
import { isLeader } from '#rules/roster.js';
import { ResetLinksSheet } from './components/ResetLinksSheet';

/** The sheet that resets a team's links, to `open` outright or to `offerAfter` someone's removal. */
export function useLinkReset(team) {
  const [sheet, setSheet] = useState(null);
  return {
    open: () => setSheet({}),
    offerAfter: ({ displayName }) => team.hasLinks && setSheet({ removedName: displayName }),
    element: sheet && isLeader(team.viewer.role) && (
      <ResetLinksSheet {...sheet} teamId={team.id} onClose={() => setSheet(null)} />
    ),
  };
}
