import { useTranslation } from 'react-i18next';
import { squadSchema } from '#rules/schemas/matches.js';
import { parse } from '#rules/schemas/parse.js';
import { movedByCap, whyNotCap } from '#rules/squads.js';
import { Callout } from '../../../components/Callout';

/** Who would lose or gain a place, as the answers now stand, if the `typed` cap were saved. */
export function WhoMoves({ match, squad, typed }) {
  const { t } = useTranslation();
  const { value } = parse(squadSchema, { maxPlayers: typed });
  if (!value || whyNotCap(value.maxPlayers, match.sport)) return null;
  const answers = match.availability.filter(({ teamId }) => teamId === squad.teamId);
  const { losing, gaining } = movedByCap(answers, squad.maxPlayers, value.maxPlayers);
  const moved = [...losing, ...gaining];
  if (moved.length === 0) return null;
  return (
    <Callout
      tone={losing.length > 0 ? 'warning' : 'success'}
      title={t(`matchEdits.places.${losing.length > 0 ? 'losing' : 'gaining'}`, {
        count: moved.length,
      })}
      message={moved.map(({ displayName }) => displayName ?? t('terms.deletedUser')).join(', ')}
    />
  );
}
