import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { opponentSchema } from '#rules/schemas/matches.js';
import { FormText } from '../../../components/form/FormText';
import { useNameOpponent } from './queries';
import { EditSheet } from './EditSheet';
import { useEditForm } from './useEditForm';

/** Names the side that a team's own match is against, or takes the name away. */
export function OpponentSheet({ match, onClose }) {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: opponentSchema,
    current: { opponentName: match.awayTeam?.name ?? '' },
    save: useNameOpponent(match.id).mutateAsync,
    onClose,
  });
  return (
    <EditSheet match={match} form={form} title={t('matchEdits.opponent.title')}>
      <FormText
        form={form}
        name="opponentName"
        icon="shield-outline"
        label={t('matchEdits.opponent.label')}
        placeholder={t('matchEdits.opponent.none')}
        hint={t('matchEdits.opponent.hint')}
        max={MAX_LENGTH.name}
        optional
        autoFocus
      />
    </EditSheet>
  );
}
