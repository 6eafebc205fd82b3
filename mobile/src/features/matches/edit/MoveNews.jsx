import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { placeOf } from '../../grounds/placeOf';
import { teamOf } from '../fixture';

/** What a move would replace: the waiting `move`, or with `onSeen` whatever came in just now. */
export function MoveNews({ match, move, onSeen }) {
  const { t } = useTranslation();
  if (!move && !onSeen) return null;
  const terms = move ?? match;
  const message = t(move ? 'moves.news.proposal' : 'moves.news.match', {
    team: move && teamOf(match, move.byTeamId).name,
    startAt: terms.startAt,
    place: placeOf(terms) ?? t('matches.noLocation'),
  });
  if (!onSeen) return <Callout message={message} />;
  return (
    <Callout
      tone="warning"
      title={t('moves.news.title')}
      message={message}
      action={{ title: t('moves.news.seen'), onPress: onSeen }}
    />
  );
}
