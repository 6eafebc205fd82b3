import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sideOf } from '#rules/sides.js';
import { Button } from '../../components/Button';
import { MatchCard } from '../matches/components/MatchCard';
import { useTaps } from '../matches/useTaps';
import { NoMatches } from './components/NoMatches';

const ALWAYS_SHOWN = 3;

/** Home's matches, as the rows of its list. */
export function useNextMatches(home, now) {
  const { t } = useTranslation();
  const { answeredAt } = useTaps();
  const [expanded, setExpanded] = useState(false);
  if (!home) return [];
  const { matches } = home;
  if (matches.length === 0) return [<NoMatches key="none" {...home} />];

  // One that was answered just now stays, so that nothing moves under the finger.
  const needsAttention = (match) =>
    !match.myAnswer ||
    match.viewer.teamIds.some((id) => sideOf(match, id).cleared) ||
    answeredAt(match);
  const cards = matches
    .filter((match, index) => expanded || index < ALWAYS_SHOWN || needsAttention(match))
    .map((match) => <MatchCard key={match.id} match={match} now={now} />);
  const later = cards.length < matches.length && (
    <Button
      key="later"
      compact
      variant="secondary"
      icon="chevron-down"
      title={t('home.laterMatches', { count: matches.length - cards.length })}
      onPress={() => setExpanded(true)}
    />
  );
  return later ? [...cards, later] : cards;
}
