import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sideOf } from '#rules/sides.js';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { MatchCard } from '../../matches/components/MatchCard';
import { useTaps } from '../../matches/useTaps';

const ALWAYS_SHOWN = 2;
const MOST_SHOWN = 20;

/** Those after the first: two, and any that need attention. One button unfolds all the rest. */
export function LaterMatches({ matches, now }) {
  const { t } = useTranslation();
  const { answeredAt } = useTaps();
  const [expanded, setExpanded] = useState(false);
  const later = matches.slice(1);
  if (later.length === 0) return null;

  // One that was answered just now stays, so that nothing moves under the finger.
  const needsAttention = (match) =>
    !match.myAnswer ||
    match.bookingLost ||
    match.viewer.teamIds.some((id) => sideOf(match, id).cleared) ||
    answeredAt(match);
  const shown = expanded
    ? later
    : later
        .filter((match, index) => index < ALWAYS_SHOWN || needsAttention(match))
        .slice(0, MOST_SHOWN);
  return (
    <Section title={t('home.afterThat')} count={later.length}>
      {shown.map((match) => (
        <MatchCard key={match.id} match={match} list={matches} now={now} />
      ))}
      {shown.length < later.length && (
        <Button
          compact
          variant="secondary"
          icon="chevron-down"
          title={t('home.laterMatches', { count: later.length - shown.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Section>
  );
}
