import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { cancelMatchSchema } from '#rules/schemas/matches.js';
import { opponentIdOf } from '#rules/sides.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useCancelMatch } from '../queries';

/** A leader's Move and Cancel. Move only opens the composer, which cancels when it sends. */
export function CallOff({ match, teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const form = useWriteForm({
    schema: cancelMatchSchema,
    defaultValues: { reason: '' },
    write: useCancelMatch(match.id),
  });
  const move = { moveId: match.id, fromTeamId: teamId, toTeamId: opponentIdOf(match, teamId) };
  return (
    <Card variant="rows">
      <Row
        icon="calendar-arrow-right"
        title={t('matches.move.action')}
        subtitle={t('matches.move.hint')}
        onPress={() => navigation.navigate('ChallengeComposer', move)}
      />
      <Row
        icon="cancel"
        tone="error"
        title={t('matches.cancel.action')}
        subtitle={t('matches.cancel.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('matches.cancel.title')} onClose={() => setOpen(false)}>
        <FormText
          form={form}
          name="reason"
          label={t('matches.cancel.reason')}
          placeholder={t('matches.cancel.placeholder')}
          hint={t('matches.cancel.warning')}
          max={MAX_LENGTH.note}
          multiline
          autoFocus
        />
        <Failure error={form.failure} onRetry={form.submit} />
        <Button
          write
          variant="danger"
          title={t('matches.cancel.action')}
          busy={form.busy}
          onPress={form.submit}
        />
      </Sheet>
    </Card>
  );
}
