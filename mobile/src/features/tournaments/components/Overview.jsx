import { DrawButton } from '../draw/DrawButton';
import { shownStatusOf } from '../wording';
import { CallOff } from './CallOff';
import { Entrants } from './Entrants';
import { EntryRequests } from './EntryRequests';
import { MyEntries } from './MyEntries';
import { TournamentFacts, TournamentText } from './TournamentFacts';
import { Winner } from './Winner';

/** What a tournament is, and who is in it. `isOrganiser` is false once it has been called off. */
export function Overview({ tournament, isOrganiser }) {
  const isCompleted = shownStatusOf(tournament) === 'completed';
  return (
    <>
      {isCompleted && <Winner tournament={tournament} isOrganiser={isOrganiser} />}
      {isOrganiser && <EntryRequests tournament={tournament} />}
      <TournamentFacts tournament={tournament} />
      <TournamentText tournament={tournament} name="entryInfo" />
      <MyEntries tournament={tournament} />
      <TournamentText tournament={tournament} name="description" />
      <Entrants tournament={tournament} isOrganiser={isOrganiser} />
      {isOrganiser && <DrawButton tournament={tournament} />}
      {isOrganiser && !isCompleted && <CallOff id={tournament.id} />}
    </>
  );
}
