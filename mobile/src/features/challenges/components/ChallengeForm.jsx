import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { TextField, VERBATIM } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { revealFirstError } from '../../../components/RevealingScroll';
import { colors } from '../../../theme/tokens';
import { serverNow } from '../../../utils/clock';
import { tomorrowEvening } from '../../../utils/time';
import { TeamChips } from '../../matches/components/TeamChips';
import { Versus } from '../../matches/components/Versus';
import { draftOf } from '../handOver';
import { useSendChallenge } from '../queries';
import { usePairing } from '../usePairing';
import { useTermsForm } from '../useTermsForm';
import { AlreadyOpen } from './AlreadyOpen';
import { FormatField } from './FormatField';
import { OpponentPicker } from './OpponentPicker';
import { WhenAndWhere } from './WhenAndWhere';

/** `preset` may hold a `fromTeamId`, a `toTeamId` and the `draftId` of what was typed in New match. */
export function ChallengeForm({ ledTeams, preset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to, chooseFrom, opponent, objection, open } = usePairing(ledTeams, preset);
  const [tried, setTried] = useState(false);
  const [picking, setPicking] = useState(false);
  const [draft] = useState(() => draftOf(preset.draftId));
  const form = useTermsForm({
    defaultValues: {
      proposedAt: draft?.startAt ?? tomorrowEvening(serverNow()),
      groundId: draft?.groundId ?? null,
      locationText: draft?.locationText ?? '',
      format: '',
      note: draft?.message ?? '',
    },
    write: useSendChallenge(),
    prepare: (terms) => ({ ...terms, fromTeamId: from.id, toTeamId: to.id }),
    onSaved() {
      markSaved();
      draft?.onSent();
      if (navigation.isFocused()) navigation.popTo('Challenges', { box: 'outgoing' });
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty, form);

  // What is known about the pair may be out of date, so the server has the last word on it.
  function send() {
    if (to) return form.submit();
    setTried(true);
    form.trigger().then(revealFirstError);
    if (opponent.error) opponent.retry();
  }

  const missing = tried && !to && !opponent.looking && t('challenges.form.opponentNeeded');
  // After a refusal the way on belongs beside the button, where the user is looking.
  const refusedAsOpen = open && form.failure?.code === 'challenge_open';
  return (
    <>
      <Card variant="form">
        <Versus
          home={{ team: from }}
          away={{ team: to, placeholder: t('challenges.form.opponent') }}
        />
        <TeamChips teams={ledTeams} value={from.id} onChange={chooseFrom} />
        <Button
          compact
          variant={to ? 'quiet' : 'secondary'}
          icon="shield-search"
          title={t(to ? 'challenges.picker.change' : 'challenges.picker.open')}
          onPress={() => setPicking(true)}
        />
        {picking && (
          <OpponentPicker team={from} onChoose={opponent.pick} onClose={() => setPicking(false)} />
        )}
        <TextField
          label={t('challenges.form.opponentUsername')}
          hint={t('challenges.form.opponentHint', { sport: t(`terms.sport.${from.sport}`) })}
          icon="at"
          value={opponent.text}
          onChangeText={opponent.setText}
          error={objection || missing}
          trailing={opponent.looking && <ActivityIndicator aria-hidden color={colors.accent} />}
          {...VERBATIM}
        />
        {open && !refusedAsOpen && <AlreadyOpen challenge={open} />}
      </Card>
      <Card variant="form">
        <WhenAndWhere form={form} sport={from.sport} teamId={from.id} />
        <FormatField form={form} sport={from.sport} />
        <FormText
          form={form}
          name="note"
          label={t('challenges.form.note')}
          placeholder={t('challenges.form.notePlaceholder')}
          hint={t('challenges.form.noteHint')}
          max={MAX_LENGTH.note}
          optional
          multiline
        />
      </Card>
      {refusedAsOpen ? (
        <AlreadyOpen challenge={open} />
      ) : (
        <Failure error={form.failure} onRetry={send} />
      )}
      <Button
        write
        icon="send"
        title={t('challenges.send')}
        busy={form.busy}
        disabled={opponent.looking}
        onPress={send}
      />
    </>
  );
}
