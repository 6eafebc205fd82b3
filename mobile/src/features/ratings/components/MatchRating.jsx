import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_WINDOW, whyNotRate } from '#rules/ratings.js';
import { sidesOf, teamIdsOf } from '#rules/sides.js';
import { DAY } from '#rules/time.js';
import { problemText } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { RatingSheet } from './RatingSheet';

/** One part for each of the user's teams. Someone in both sees what each gave, and rates for neither. */
export function MatchRating({ match, now }) {
  if (!match.resultState || !match.viewer || teamIdsOf(match).length < 2) return null;
  return match.viewer.teamIds.map((id) => <OwnSide key={id} match={match} teamId={id} now={now} />);
}

function OwnSide({ match, teamId, now }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [saved, setSaved] = useState(null);
  const [team, opponent] = sidesOf(match, teamId).map((side) => side.team);
  const rating = match.ratings.find(({ raterTeamId }) => raterTeamId === teamId) ?? saved;
  const { teamIds, ledTeamIds } = match.viewer;
  const isInBothTeams = teamIds.length > 1;
  const problem = whyNotRate({ match, hasRated: Boolean(rating), isInBothTeams, now });

  function standing() {
    if (rating) {
      const level = t(`terms.rating.${rating.level}`);
      const message = t('ratings.given', { team: team.name, opponent: opponent.name, level });
      return <Callout tone="success" message={message} />;
    }
    if (ledTeamIds[0] !== teamId || problem?.code === 'match_not_played') return null;
    if (problem) return <Callout tone="neutral" icon="timer-sand" message={problemText(problem)} />;
    return (
      <Card highlighted>
        <Text variant="strong">{t('ratings.question', { name: opponent.name })}</Text>
        <Text color="secondary">{t('ratings.hint', { days: RATING_WINDOW / DAY })}</Text>
        <Button
          write
          variant={ledTeamIds.includes(match.awaitedTeamId) ? 'secondary' : 'primary'}
          icon="star-outline"
          title={t('ratings.rate', { name: opponent.name })}
          onPress={() => setOpen(true)}
        />
      </Card>
    );
  }

  // The sheet stays if another leader rates first, and says so.
  return (
    <>
      {standing()}
      {open && (
        <RatingSheet
          matchId={match.id}
          team={team}
          opponent={opponent}
          problem={problem}
          onSaved={setSaved}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
