import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ChampionOffer } from './ChampionOffer';

/** The winner, above the fixtures that led to it. */
export function Outcome({ tournament, isOrganiser }) {
  const { t } = useTranslation();
  const { winner } = tournament;
  return (
    <>
      {winner && (
        <Callout
          tone="success"
          icon="trophy"
          title={t('tournaments.wonBy', { team: winner.name })}
        />
      )}
      {isOrganiser && <ChampionOffer tournament={tournament} />}
    </>
  );
}
