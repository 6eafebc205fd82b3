import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sideOf } from '#rules/sides.js';
import { Button } from '../../../components/Button';
import { CappedList } from '../../../components/CappedList';
import { space } from '../../../theme/tokens';
import { MatchCard } from '../../matches/components/MatchCard';
import { useTaps } from '../../matches/useTaps';
import { NoMatches } from './NoMatches';

const ALWAYS_SHOWN = 3;

/** The first three matches and any that need attention. The rest are folded away. */
export function NextMatches({ home, now }) {
  const { t } = useTranslation();
  const { answeredAt } = useTaps();
  const [expanded, setExpanded] = useState(false);
  const { matches } = home;
  if (matches.length === 0) return <NoMatches {...home} />;

  // One that was answered just now stays, so that nothing moves under the finger.
  const needsAttention = (match) =>
    !match.myAnswer ||
    match.viewer.teamIds.some((id) => sideOf(match, id).cleared) ||
    answeredAt(match);
  const shown = matches.filter(
    (match, index) => expanded || index < ALWAYS_SHOWN || needsAttention(match),
  );
  return (
    <>
      <CappedList
        items={shown}
        gap={space.md}
        renderItem={(match) => <MatchCard key={match.id} match={match} now={now} />}
      />
      {shown.length < matches.length && (
        <Button
          compact
          variant="secondary"
          icon="chevron-down"
          title={t('home.laterMatches', { count: matches.length - shown.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
