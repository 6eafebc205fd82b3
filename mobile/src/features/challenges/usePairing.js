import { useState } from 'react';
import { isOpen, whyNotPair } from '#rules/challenges.js';
import { errorText } from '../../api/errors';
import { useHomeQuery } from '../../api/home';
import { hasData } from '../../components/QueryState';
import { serverNow } from '../../utils/clock';
import { useDebounced } from '../../utils/useDebounced';
import { useTeam, useTeamLookUp } from '../teams/queries';

function useOpponent(presetId) {
  // Null until the user types over the preset.
  const [typed, setTyped] = useState(null);
  const [picked, setPicked] = useState(null);
  const debounced = useDebounced(typed);
  const preset = useTeam(presetId);
  const lookUp = useTeamLookUp(debounced);
  const query = typed === null ? preset : lookUp;
  const current = typed === debounced;
  function setText(text) {
    setPicked(null);
    setTyped(text);
  }
  if (picked) return { text: picked.username, team: picked, setText, pick: setPicked };
  return {
    text: typed ?? preset.data?.username ?? '',
    setText,
    pick: setPicked,
    team: current && hasData(query) ? query.data : null,
    looking: !current || query.isLoading,
    error: current ? query.error : null,
    retry: query.refetch,
  };
}

/**
 * Which of `ledTeams` challenges whom, the `objection` if those two cannot be paired, and the
 * challenge that is already `open` between them.
 */
export function usePairing(ledTeams, { fromTeamId, toTeamId }) {
  const [chosenId, chooseFrom] = useState(fromTeamId);
  const opponent = useOpponent(toTeamId);
  const to = opponent.team;
  const from =
    ledTeams.find((team) => team.id === chosenId) ??
    ledTeams.find((team) => to && !whyNotPair(team, to)) ??
    ledTeams[0];

  const isBetweenThem = (challenge) =>
    [from.id, to?.id].every((id) => id === challenge.fromTeamId || id === challenge.toTeamId);
  const known = useHomeQuery().data?.challenges ?? [];
  const open = known.find(
    (challenge) => isBetweenThem(challenge) && isOpen(challenge, serverNow()),
  );

  const objection = to ? whyNotPair(from, to) : opponent.error && errorText(opponent.error);
  return { from, to, chooseFrom, opponent, objection, open };
}
