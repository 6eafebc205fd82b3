import { useState } from 'react';

/**
 * The one sheet that a leader has open on a match: `open(Sheet, teamId)`, and its `element`.
 * The screen holds it, so that kick-off or a cancellation takes nothing from under their fingers.
 */
export function useEditSheet(match) {
  const [shown, setShown] = useState(null);
  // A late reply closes the sheet that sent it, and never one opened since.
  const close = () => setShown((current) => (current === shown ? null : current));
  const squad = shown && match?.squads?.find(({ teamId }) => teamId === shown.teamId);
  return {
    open: (Sheet, teamId) => setShown({ Sheet, teamId }),
    element: squad ? <shown.Sheet match={match} squad={squad} onClose={close} /> : null,
  };
}
