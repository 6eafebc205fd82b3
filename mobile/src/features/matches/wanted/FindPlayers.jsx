import { useTranslation } from 'react-i18next';
import { sideOf } from '#rules/sides.js';
import { Button } from '../../../components/Button';
import { shortfallAction } from './PostSheets';
import { useOpenPostsOf } from './queries';

/** "Find 2 players", for a side that is short and has not asked yet. A cleared ready has its own. */
export function FindPlayers({ match, teamId, onOpen }) {
  const { t } = useTranslation();
  const hasAsked = useOpenPostsOf(match.id, teamId).some(({ kind }) => kind === 'players');
  if (hasAsked || sideOf(match, teamId).cleared) return null;
  const action = shortfallAction(t, match, teamId, onOpen);
  return action && <Button compact variant="secondary" {...action} />;
}
