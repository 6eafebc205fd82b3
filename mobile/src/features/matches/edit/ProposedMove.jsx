import { useTranslation } from 'react-i18next';
import { awaitsMyAnswer, teamIdForStep, waitingMove } from '#rules/moves.js';
import { isRetryable } from '../../../api/errors';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { ClashWarning } from '../components/ClashWarning';
import { Facts } from '../components/Facts';
import { StepButtons } from '../components/StepButtons';
import { teamOf } from '../fixture';
import { MoveSheet } from './MoveSheet';
import { useMoveStep } from './queries';

/** The move that one team has proposed, with what a leader may do about it. */
export function ProposedMove({ match, now, onOpen }) {
  const { t } = useTranslation();
  const write = useMoveStep(match.id);
  const move = waitingMove(match, now);
  // A refusal outlasts the proposal. A lost reply does not, as the match then shows what happened.
  const isMoot =
    write.error && isRetryable(write.error) && write.variables.version !== move?.version;
  const failure = <Failure error={isMoot ? null : write.error} onRetry={write.retry} />;
  if (!move) return failure;

  const isMine = awaitsMyAnswer(match, now);
  const asked = teamOf(match, teamIdForStep(match, move.byTeamId, 'accept'));
  return (
    <Card highlighted={isMine}>
      <Text variant="strong" level={2}>
        {t('moves.title', { team: teamOf(match, move.byTeamId).name })}
      </Text>
      <Facts at={move.startAt} now={now} terms={move} />
      <Text variant="caption" color="secondary">
        {t(isMine ? 'moves.standsForMe' : 'moves.stands', { team: asked.name })}
      </Text>
      {isMine && move.startAt !== match.startAt && (
        <ClashWarning opens teamId={asked.id} matchId={match.id} startAt={move.startAt} />
      )}
      {failure}
      <Steps
        match={match}
        move={move}
        write={write}
        onCounter={() => onOpen(MoveSheet, asked.id)}
      />
    </Card>
  );
}

function Steps({ match, move, write, onCounter }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const can = (step) => match.viewer.ledTeamIds.includes(teamIdForStep(match, move.byTeamId, step));
  const take = (step) => write.mutate({ step, version: move.version });

  async function accept() {
    const agreed =
      move.startAt === match.startAt ||
      (await confirm({
        title: t('moves.question', { startAt: move.startAt }),
        message: t('moves.cost'),
        confirmTitle: t('moves.confirm'),
      }));
    if (agreed) take('accept');
  }

  const offered = [
    can('reject') && { step: 'reject', variant: 'danger', onPress: () => take('reject') },
    can('accept') && { step: 'counter', variant: 'secondary', onPress: onCounter },
    can('accept') && { step: 'accept', variant: 'primary', onPress: accept },
    can('cancel') && { step: 'cancel', variant: 'secondary', onPress: () => take('cancel') },
  ].filter(Boolean);
  return (
    <StepButtons offered={offered} write={write} titleOf={(step) => t(`moves.steps.${step}`)} />
  );
}
