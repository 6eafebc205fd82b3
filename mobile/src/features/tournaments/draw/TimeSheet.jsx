import { useTranslation } from 'react-i18next';
import { fixtureTimeSchema } from '#rules/schemas/draws.js';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useMoveFixture } from '../queries';
import { namesOf } from './wording';

export function TimeSheet({ tournament, fixture, onClose }) {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: fixtureTimeSchema,
    current: { startAt: fixture.startAt },
    write: useMoveFixture(tournament.id, fixture.id),
    onSaved: onClose,
  });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  return (
    <Sheet visible title={t('draws.time.action')} onClose={close}>
      <Text variant="strong">{t('draws.pair', namesOf(t, fixture))}</Text>
      <FormDateTime
        allowsPast
        form={form}
        name="startAt"
        label={t('draws.time.label')}
        hint={fixture.matchId && t('draws.time.hint')}
      />
      <FormSubmit form={form} title={t('draws.time.save')} />
    </Sheet>
  );
}
