import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isScored, needsWinner } from '#rules/fixtures.js';
import { fixtureResultSchema } from '#rules/schemas/draws.js';
import { SIDES } from '#rules/sides.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { useClearScore, useScoreFixture } from '../queries';
import { nameOfSide } from './wording';

export function ScoreSheet({ tournament: { id, format }, fixture, onChangeTime, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const sides = [fixture.home, fixture.away].filter(Boolean);
  const deciderOf = (result) => (needsWinner(format, result) ? result.winnerEntryId : null);
  const form = useWriteForm({
    schema: fixtureResultSchema,
    current: {
      homeScore: String(fixture.homeScore ?? ''),
      awayScore: String(fixture.awayScore ?? ''),
      winnerEntryId: deciderOf(fixture),
      // A corrected earlier round changes whose score this is.
      version: sides.map(({ entryId }) => entryId).join(),
    },
    write: useScoreFixture(id, fixture.id),
    prepare: (result) => ({ ...result, winnerEntryId: deciderOf(result) }),
    onSaved: onClose,
  });
  const typed = fixtureResultSchema.cast(useWatch({ control: form.control }), { assert: false });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  const changeTime = useCloseGuard(form.formState.isDirty, onChangeTime, form);

  return (
    <Sheet visible title={t('draws.score.title')} onClose={close}>
      {SIDES.map((side) => (
        <FormText
          key={side}
          selectTextOnFocus
          form={form}
          name={`${side}Score`}
          label={nameOfSide(t, fixture[side])}
          inputMode="numeric"
        />
      ))}
      {needsWinner(format, typed) && (
        <FormChoice
          form={form}
          name="winnerEntryId"
          label={t('draws.score.winner')}
          options={sides.map(({ entryId, name }) => ({ value: entryId, label: name }))}
        />
      )}
      {fixture.startAt > now && !isScored(fixture) && <Callout message={t('draws.score.early')} />}
      <FormSubmit form={form} title={t('draws.score.save')} />
      <View style={styles.others}>
        <Button
          write
          compact
          variant="secondary"
          title={t('draws.time.action')}
          onPress={changeTime}
        />
        {isScored(fixture) && <RemoveResult id={id} fixtureId={fixture.id} onRemoved={onClose} />}
      </View>
    </Sheet>
  );
}

function RemoveResult({ id, fixtureId, onRemoved }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const write = useClearScore(id, fixtureId, { onSuccess: onRemoved });
  const question = {
    title: t('draws.score.removeQuestion'),
    message: t('draws.score.removeMessage'),
    confirmTitle: t('draws.score.remove'),
    danger: true,
  };
  return (
    <>
      <Button
        write
        compact
        variant="danger"
        title={t('draws.score.remove')}
        busy={write.isPending}
        onPress={async () => (await confirm(question)) && write.mutate()}
      />
      <Failure error={write.error} onRetry={write.retry} />
    </>
  );
}

const styles = StyleSheet.create({ others: { gap: space.sm } });
