import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isCounterOffer, respondingTeamId } from '#rules/challenges.js';
import { RECHALLENGE_WAIT } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { ClashWarning } from '../../matches/components/ClashWarning';
import { StepButtons } from '../../matches/components/StepButtons';
import { useChallengeStep } from '../queries';
import { canTake } from '../turn';
import { CounterSheet } from './CounterSheet';

/** What the user may do about a challenge. A refusal stays beside the terms that caused it. */
export function ChallengeSteps({ challenge, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useChallengeStep(challenge.id);
  const [countering, setCountering] = useState(false);

  const openMatch = ({ matchId }) => matchId && navigation.navigate('MatchDetail', { matchId });
  const send = (input) => write.mutate(input, { onSuccess: openMatch });
  const take = (step) => send({ step, version: challenge.version });

  async function askThenTake(step) {
    const context = isCounterOffer(challenge) ? 'counter' : undefined;
    const agreed = await confirm({
      title: t(`challenges.${step}.question`, { context }),
      message: t(`challenges.${step}.warning`, { context, hours: RECHALLENGE_WAIT / HOUR }),
      confirmTitle: t(`challenges.${step}.confirm`),
      cancelTitle: t('challenges.keep'),
      danger: true,
    });
    if (agreed) take(step);
  }

  function counter() {
    write.reset();
    setCountering(true);
  }

  const offered = [
    { step: 'reject', variant: 'danger', onPress: () => askThenTake('reject') },
    { step: 'counter', variant: 'secondary', onPress: counter },
    { step: 'accept', variant: 'primary', onPress: () => take('accept') },
    { step: 'cancel', variant: 'danger', onPress: () => askThenTake('cancel') },
  ].filter(({ step }) => canTake(challenge, step, now));

  return (
    <>
      {canTake(challenge, 'accept', now) && (
        <ClashWarning opens teamId={respondingTeamId(challenge)} startAt={challenge.proposedAt} />
      )}
      <Failure error={write.error} onRetry={() => send(write.variables)} />
      <StepButtons
        offered={offered}
        write={write}
        titleOf={(step) => t(`challenges.${step}.title`)}
      />
      {challenge.matchId ? (
        <Button
          compact
          variant="secondary"
          title={t('challenges.openMatch')}
          onPress={() => openMatch(challenge)}
        />
      ) : null}
      {countering && (
        <CounterSheet challenge={challenge} now={now} onClose={() => setCountering(false)} />
      )}
    </>
  );
}
