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

/** One part for each of the user's teams, so someone who leads both picks which is rating. */
export function MatchRating({ match, now }) {
  if (match.status !== 'completed' || !match.viewer || teamIdsOf(match).length < 2) return null;
  return match.viewer.teamIds.map((id) => <OwnSide key={id} match={match} teamId={id} now={now} />);
}

function OwnSide({ match, teamId, now }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [saved, setSaved] = useState(null);
  const [team, opponent] = sidesOf(match, teamId).map((side) => side.team);
  const rating = match.ratings.find(({ raterTeamId }) => raterTeamId === teamId) ?? saved;
  const problem = whyNotRate({ match, hasRated: Boolean(rating), now });

  function standing() {
    if (rating) {
      const level = t(`terms.rating.${rating.level}`);
      const message = t('ratings.given', { team: team.name, opponent: opponent.name, level });
      return <Callout tone="success" message={message} />;
    }
    if (!match.viewer.ledTeamIds.includes(teamId)) return null;
    if (problem) return <Callout tone="neutral" icon="timer-sand" message={problemText(problem)} />;
    return (
      <Card highlighted>
        <Text variant="strong">{t('ratings.question', { name: opponent.name })}</Text>
        <Text color="secondary">{t('ratings.hint', { days: RATING_WINDOW / DAY })}</Text>
        <Button
          write
          icon="star-outline"
          title={t('ratings.rate', { name: opponent.name })}
          onPress={() => setOpen(true)}
        />
      </Card>
    );
  }

  // The sheet stays if another leader rates first, so that the refusal can be read.
  return (
    <>
      {standing()}
      {open && (
        <RatingSheet
          matchId={match.id}
          team={team}
          opponent={opponent}
          onSaved={setSaved}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
