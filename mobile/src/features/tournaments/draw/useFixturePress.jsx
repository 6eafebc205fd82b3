import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMyTeams } from '../../teams/queries';
import { ScoreSheet } from './ScoreSheet';
import { TimeSheet } from './TimeSheet';

/**
 * `pressOf(fixture)` is what a tap on it does, if anything: it opens the organiser's `sheet`, or for
 * anyone else its match, where they may see that.
 */
export function useFixturePress(tournament, isOrganiser) {
  const navigation = useNavigation();
  const myTeams = useMyTeams().data ?? [];
  const [open, setOpen] = useState(null);

  function matchPressOf({ matchId, home, away }) {
    const teams = tournament.teams.filter(
      ({ entryId, accepted }) => accepted && [home?.entryId, away?.entryId].includes(entryId),
    );
    const isShown = teams.length === 2 || myTeams.some(({ id }) => id === teams[0]?.id);
    return matchId && isShown ? () => navigation.navigate('MatchDetail', { matchId }) : null;
  }
  const sheetPressOf =
    ({ id, home, away }) =>
    () =>
      setOpen({ id, Sheet: home && away ? ScoreSheet : TimeSheet });

  const fixture = isOrganiser && tournament.fixtures.find(({ id }) => id === open?.id);
  const sheet = fixture && (
    <open.Sheet
      tournament={tournament}
      fixture={fixture}
      onChangeTime={() => setOpen({ id: fixture.id, Sheet: TimeSheet })}
      onClose={() => setOpen(null)}
    />
  );
  return { pressOf: isOrganiser ? sheetPressOf : matchPressOf, sheet };
}
