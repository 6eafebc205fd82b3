import { useTranslation } from 'react-i18next';
import { RATING_LEVELS } from '#rules/ratings.js';
import { ratingSchema } from '#rules/schemas/matches.js';
import { problemText } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { FormChoice } from '../../../components/form/FormChoice';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { useRate } from '../queries';

/** `problem` is whatever has come to bar the rating since the sheet opened. */
export function RatingSheet({ matchId, team, opponent, problem, onSaved, onClose }) {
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
  // The user's own rating comes in too, while its reply is on the way or lost.
  const news = !form.busy && !form.failure && problem;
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
      {news && <Callout tone="warning" message={problemText(news)} />}
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        title={t('ratings.save')}
        busy={form.busy}
        disabled={Boolean(news)}
        onPress={form.submit}
      />
    </Sheet>
  );
}
