import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { consequencesOf } from '#rules/consequences.js';
import { DRAW_FORMATS } from '#rules/draws.js';
import { firstKickOffOf } from '#rules/fixtures.js';
import { drawPlanSchema } from '#rules/schemas/draws.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { FormText } from '../../../components/form/FormText';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { getZone } from '../../../utils/clock';
import { useMakeDraw } from '../queries';
import { DrawPreview } from './DrawPreview';
import { GroundHours } from './GroundHours';
import { SeedsField } from './SeedsField';
import { useSeeding } from './useSeeding';

/** The plan of a draw, then its preview, which follows the plan and is exactly what is confirmed. */
export function DrawForm({ tournament, onDrawn }) {
  const { t } = useTranslation();
  const { id, teams, seeds, groundId } = tournament;
  const seeding = useSeeding(teams, seeds);
  const [isPreviewing, setPreviewing] = useState(false);
  const [blocksGround, setBlocksGround] = useState(tournament.blocksGround || !tournament.format);
  const form = useWriteForm({
    schema: drawPlanSchema,
    defaultValues: {
      format: tournament.format ?? 'knockout',
      startAt: firstKickOffOf(tournament, getZone()),
      minutesApart: String(tournament.minutesApart ?? 60),
    },
    write: useMakeDraw(id),
    prepare: (plan) => ({
      ...plan,
      seeds: seeding.order.map(({ entryId }) => entryId),
      blocksGround: blocksGround && Boolean(groundId),
      shown: consequencesOf.drawing(teams),
    }),
    onSaved() {
      allowLeaving();
      onDrawn();
    },
  });
  const hasSeeded = seeding.mode === 'seeded' && seeding.seeds.length > 0;
  const allowLeaving = useDiscardGuard(form.formState.isDirty || hasSeeded, form);
  const values = useWatch({ control: form.control });
  const plan = isPreviewing && drawPlanSchema.isValidSync(values) && drawPlanSchema.cast(values);

  return (
    <>
      <Card variant="form">
        <FormChoice
          segments
          form={form}
          name="format"
          label={t('draws.format.label')}
          hint={t(`draws.formatHint.${values.format}`)}
          options={DRAW_FORMATS.map((value) => ({ value, label: t(`draws.format.${value}`) }))}
        />
        <SeedsField sides={teams} seeding={seeding} />
        <FormDateTime
          allowsPast
          form={form}
          name="startAt"
          label={t('draws.startAt')}
          hint={t('draws.pastHint')}
        />
        <FormText
          form={form}
          name="minutesApart"
          label={t('draws.minutesApart')}
          inputMode="numeric"
        />
      </Card>
      {plan ? (
        <>
          <DrawPreview tournament={tournament} plan={plan} seeding={seeding} />
          {groundId && (
            <GroundHours
              tournament={tournament}
              plan={plan}
              value={blocksGround}
              onChange={setBlocksGround}
            />
          )}
          {tournament.format && <Callout message={t('draws.replaces')} />}
          <FormSubmit form={form} title={t('draws.confirm')} />
        </>
      ) : (
        <Button
          title={t('draws.preview')}
          onPress={() => form.handleSubmit(() => setPreviewing(true))()}
        />
      )}
    </>
  );
}
