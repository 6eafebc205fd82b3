import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { waitingMove } from '#rules/moves.js';
import { isReady } from '#rules/ready.js';
import { moveSchema } from '#rules/schemas/matches.js';
import { opponentIdOf } from '#rules/sides.js';
import { Callout } from '../../../components/Callout';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { Text } from '../../../components/Text';
import { useNow } from '../../../utils/clock';
import { FormVenue } from '../../grounds/components/FormVenue';
import { placeOf } from '../../grounds/placeOf';
import { ClashWarning } from '../components/ClashWarning';
import { teamOf } from '../fixture';
import { useMoveMatch } from './queries';
import { BookingStays } from './BookingStays';
import { EditSheet } from './EditSheet';
import { useEditForm } from './useEditForm';

// The server replaces the whole place, whichever of the two it is sent.
const PLACE = ['groundId', 'locationText'];

const fieldsOf = ({ startAt, groundId, locationText }) => ({
  startAt,
  groundId,
  locationText: locationText ?? '',
});

/** What a move would replace: the waiting `move`, or else the match as it stands. */
function standingText(t, match, move) {
  const terms = move ?? match;
  return t(move ? 'moves.news.proposal' : 'moves.news.match', {
    team: move && teamOf(match, move.byTeamId).name,
    startAt: terms.startAt,
    place: placeOf(terms) ?? t('matches.noLocation'),
  });
}

/** A new time or place: at once for a team's own match, and as a proposal to another team. */
export function MoveSheet({ match, squad, onClose }) {
  const { t } = useTranslation();
  const write = useMoveMatch(match.id);
  const { teamId } = squad;
  const opponentId = opponentIdOf(match, teamId);
  const move = waitingMove(match, useNow());
  const form = useEditForm({
    schema: moveSchema,
    current: { ...fieldsOf(match), version: match.moveVersion },
    suggested: move?.byTeamId === teamId && fieldsOf(move),
    together: PLACE,
    // Where another leader or an earlier try has made the same move, all is as the user wants it.
    save: (fields) =>
      write.mutateAsync({ ...fields, teamId, version: form.seen.version }).catch((error) => {
        if (error.code !== 'nothing_moved') throw error;
      }),
    onClose,
  });
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  const isRetimed = form.isChanged('startAt');
  const leavesBooking = isRetimed || form.isChanged('groundId');
  const isOnward = form.scope === 'following';
  const standing = standingText(t, match, move);
  return (
    <EditSheet
      tall
      match={match}
      form={form}
      title={t('matchEdits.move.action')}
      onwardHint={form.hasChanges ? null : t('matchEdits.move.copyHint')}
      action={opponentId && { title: t('moves.send'), disabled: !form.hasChanges }}
      news={{ message: standing, seenTitle: t('moves.news.seen') }}
    >
      {opponentId && (
        <Text color="secondary">{t('moves.intro', { team: teamOf(match, opponentId).name })}</Text>
      )}
      <FormDateTime
        form={form}
        name="startAt"
        label={t('matchEdits.move.when')}
        hint={!isRetimed && t('matchEdits.move.timeHint')}
      />
      {isRetimed && <ClashWarning teamId={teamId} matchId={match.id} startAt={startAt} />}
      {isRetimed && (
        <Callout
          tone="warning"
          title={t(opponentId ? 'moves.asksAgain' : 'matchEdits.move.asksAgain')}
          message={t(
            isOnward || isReady(match, teamId)
              ? 'matchEdits.move.clearsReady'
              : 'matchEdits.move.clearsAnswers',
          )}
        />
      )}
      <FormVenue form={form} sport={match.sport} booked={match.booked && !leavesBooking} />
      {leavesBooking && <BookingStays match={match} />}
      {move && form.seen.version === match.moveVersion && <Callout message={standing} />}
    </EditSheet>
  );
}
