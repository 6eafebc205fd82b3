import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWERS } from '#rules/ready.js';
import { useOnline } from '../../../api/online';
import { ChipGroup } from '../../../components/Chip';
import { Failure } from '../../../components/Failure';
import { Field } from '../../../components/form/Field';
import { Segments } from '../../../components/Segments';
import { ANSWER_LOOKS, teamOf } from '../fixture';
import { useAnswer } from '../queries';

/** Yes, Maybe or No. `saved` is the user's `{teamId, state, note}` on the server, if any. */
export function MyAnswer({ match, saved }) {
  const { t } = useTranslation();
  const online = useOnline();
  const answer = useAnswer(match.id);
  const { teamIds } = match.viewer;
  const inBoth = teamIds.length > 1;
  const [pickedId, setPickedId] = useState(null);
  const shown = answer.isPending ? answer.variables : saved;
  const teamId = shown?.teamId ?? (inBoth ? pickedId : teamIds[0]);
  const locked = !online || answer.isPending;

  const send = (changes) =>
    answer.mutate({ teamId, state: saved?.state, note: saved?.note, ...changes });

  function pickSide(id) {
    setPickedId(id);
    if (saved) send({ teamId: id });
    else answer.reset();
  }

  return (
    <>
      {inBoth && (
        <Field label={t('matches.answer.side')}>
          <ChipGroup
            label={t('matches.answer.sideLabel')}
            options={teamIds.map((id) => ({ value: id, label: teamOf(match, id).name }))}
            value={teamId}
            disabled={locked}
            onChange={pickSide}
          />
        </Field>
      )}
      <Segments
        label={t('matches.answer.question')}
        options={ANSWERS.map((value) => ({
          value,
          label: t(`terms.answer.${value}`),
          icon: ANSWER_LOOKS[value].icon,
          color: ANSWER_LOOKS[value].tone,
        }))}
        value={shown?.state}
        disabled={locked}
        onChange={(state) => send({ state })}
      />
      <Failure error={answer.error} onRetry={answer.retry} />
    </>
  );
}
