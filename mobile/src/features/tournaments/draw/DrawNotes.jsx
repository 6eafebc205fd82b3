import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ChampionOffer } from './ChampionOffer';
import { OutsideDates } from './OutsideDates';

/** What the organiser should know of the draw as it stands. */
export function DrawNotes({ tournament }) {
  const { t } = useTranslation();
  const { teams, fixtures, winner } = tournament;
  const drawnIds = new Set(fixtures.flatMap(({ home, away }) => [home?.entryId, away?.entryId]));
  const leftOut = teams.filter(({ entryId }) => !drawnIds.has(entryId)).map(({ name }) => name);
  return (
    <>
      {winner && (
        <Callout
          tone="success"
          icon="trophy"
          title={t('tournaments.wonBy', { team: winner.name })}
        />
      )}
      <ChampionOffer tournament={tournament} />
      {leftOut.length > 0 && (
        <Callout tone="warning" message={t('draws.leftOut', { names: leftOut.join(', ') })} />
      )}
      <OutsideDates tournament={tournament} fixtures={fixtures} />
    </>
  );
}
