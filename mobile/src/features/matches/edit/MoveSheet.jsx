import { useTranslation } from 'react-i18next';
import { isReady } from '#rules/ready.js';
import { moveSchema } from '#rules/schemas/matches.js';
import { Callout } from '../../../components/Callout';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { FormVenue } from '../../grounds/components/FormVenue';
import { useMoveMatch } from './queries';
import { BookingStays } from './BookingStays';
import { EditSheet } from './EditSheet';
import { useEditForm } from './useEditForm';

// The server replaces the whole place, whichever of the two it is sent.
const PLACE = ['groundId', 'locationText'];

/** A new time or place for a team's own match. */
export function MoveSheet({ match, squad, onClose }) {
  const { t } = useTranslation();
  const write = useMoveMatch(match.id);
  const { startAt, groundId, locationText } = match;
  const form = useEditForm({
    schema: moveSchema,
    current: { startAt, groundId, locationText: locationText ?? '' },
    together: PLACE,
    // Where another leader or an earlier try has made the same move, all is as the user wants it.
    save: (fields) =>
      write.mutateAsync(fields).catch((error) => {
        if (error.code !== 'nothing_moved') throw error;
      }),
    onClose,
  });
  const isRetimed = form.isChanged('startAt');
  const leavesBooking = isRetimed || form.isChanged('groundId');
  const isOnward = form.scope === 'following';
  return (
    <EditSheet
      match={match}
      form={form}
      title={t('matchEdits.move.action')}
      onwardHint={form.hasChanges ? null : t('matchEdits.move.copyHint')}
    >
      <FormDateTime
        form={form}
        name="startAt"
        label={t('matchEdits.move.when')}
        hint={!isRetimed && t('matchEdits.move.timeHint')}
      />
      {isRetimed && (
        <Callout
          tone="warning"
          title={t('matchEdits.move.asksAgain')}
          message={t(
            isOnward || isReady(match, squad.teamId)
              ? 'matchEdits.move.clearsReady'
              : 'matchEdits.move.clearsAnswers',
          )}
        />
      )}
      <FormVenue form={form} sport={match.sport} booked={match.booked && !leavesBooking} />
      {leavesBooking && <BookingStays match={match} />}
    </EditSheet>
  );
}
