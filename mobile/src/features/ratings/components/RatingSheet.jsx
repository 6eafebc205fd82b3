import { useTranslation } from 'react-i18next';
import { RATING_LEVELS } from '#rules/ratings.js';
import { ratingSchema } from '#rules/schemas/matches.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormChoice } from '../../../components/form/FormChoice';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { useRate } from '../queries';

export function RatingSheet({ matchId, team, opponent, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: ratingSchema,
    defaultValues: { teamId: team.id, level: null },
    write: useRate(matchId),
    onSaved(rating) {
      onSaved(rating);
      onClose();
    },
  });
  return (
    <Sheet visible title={t('ratings.rate', { name: opponent.name })} onClose={onClose}>
      <FormChoice
        segments
        form={form}
        name="level"
        label={t('ratings.level')}
        hint={t('ratings.ratingAs', { name: team.name })}
        options={RATING_LEVELS.map((value) => ({ value, label: t(`terms.rating.${value}`) }))}
      />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('ratings.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
