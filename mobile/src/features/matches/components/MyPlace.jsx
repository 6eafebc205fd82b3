import { useTranslation } from 'react-i18next';
import { lineUpOf } from '#rules/line-up.js';
import { formatMoney } from '#rules/money.js';
import { useMe } from '../../../api/me';
import { fillsTo, nth, termsOf } from '../squad';
import { Fact } from './Facts';

/** What the user's yes comes to, where their side has a cap or a fee: a place and its share, or a wait. */
export function MyPlace({ match, isClosed }) {
  const { t } = useTranslation();
  const me = useMe();
  const { teamId, state, waiting, paid } = match.myAnswer ?? {};
  const { maxPlayers, share, currency } = termsOf(match, teamId);
  if (state !== 'yes') return null;

  let words = maxPlayers && !isClosed && t('squad.mine.placed');
  if (waiting) {
    const { position } = lineUpOf(match, teamId).find(({ userId }) => userId === me.id) ?? {};
    words = t(isClosed ? 'squad.mine.missed' : 'squad.mine.waiting', { nth: nth(t, position) });
  } else if (share) {
    const owes = fillsTo(match, teamId, !isClosed) ? 'squad.mine.owesSoFar' : 'squad.mine.owes';
    words = t(paid ? 'squad.mine.paid' : owes, {
      share: formatMoney(share, currency),
    });
  }
  if (!words) return null;
  return (
    <Fact
      aria-live="polite"
      variant="strong"
      icon={waiting ? 'account-clock' : 'account-check'}
      color={waiting ? 'warning' : 'text'}
      text={words}
    />
  );
}
