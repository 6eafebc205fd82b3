import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { cancelMatchSchema } from '#rules/schemas/matches.js';
import { isOwnMatch } from '#rules/sides.js';
import { FormText } from '../../../components/form/FormText';
import { useCancelMatch, useListedMatches } from '../queries';
import { BookingStays } from './BookingStays';
import { EditSheet } from './EditSheet';
import { useEditForm } from './useEditForm';

export function CancelSheet({ match, onClose }) {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: cancelMatchSchema,
    current: { reason: '' },
    save: useCancelMatch(match.id).mutateAsync,
    onClose,
  });
  const isOnward = form.scope === 'following';
  const leavesAgreed = useListedMatches().some(
    (week) => week.seriesId === match.seriesId && week.startAt > match.startAt && !isOwnMatch(week),
  );
  return (
    <EditSheet
      match={match}
      form={form}
      title={t('matchEdits.cancel.title')}
      onwardHint={t('matchEdits.cancel.onwardHint', {
        startAt: match.startAt,
        context: leavesAgreed ? 'agreed' : '',
      })}
      action={{
        variant: 'danger',
        title: t(isOnward ? 'matchEdits.cancel.onward' : 'matchEdits.cancel.action'),
      }}
    >
      <FormText
        form={form}
        name="reason"
        label={t('matchEdits.cancel.reason')}
        placeholder={t('matchEdits.cancel.placeholder')}
        hint={t('matchEdits.cancel.warning', { context: isOwnMatch(match) ? 'own' : '' })}
        max={MAX_LENGTH.note}
        multiline
        autoFocus
      />
      <BookingStays match={match} cancelling />
    </EditSheet>
  );
}
