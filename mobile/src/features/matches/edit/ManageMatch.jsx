import { useTranslation } from 'react-i18next';
import { isUpcoming, whyNotCancel, whyNotEdit, whyNotTheirs } from '#rules/matches.js';
import { formatMoney } from '#rules/money.js';
import { waitingMove } from '#rules/moves.js';
import { isOwnMatch, opponentIdOf, teamIdsOf } from '#rules/sides.js';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ChatButton } from '../../chat/components/ChatButton';
import { teamOf } from '../fixture';
import { PostRows } from '../wanted/PostRows';
import { CancelSheet } from './CancelSheet';
import { MoveSheet } from './MoveSheet';
import { OpponentSheet } from './OpponentSheet';
import { FeeSheet, MessageSheet, PlacesSheet } from './SquadSheets';

function moveHint(t, match, teamId, now) {
  if (isOwnMatch(match)) return t('matchEdits.move.hint');
  if (waitingMove(match, now)?.byTeamId !== teamId) return t('moves.hint');
  return t('moves.hintWaiting', { team: teamOf(match, opponentIdOf(match, teamId)).name });
}

/** What a leader of `teamId` can do about a match: a row for the chat, and one for each change. */
export function ManageMatch({ match, teamId, now, onOpen }) {
  const { t } = useTranslation();
  const chat = opponentIdOf(match, teamId) && {
    ifOpened: Boolean(match.tournamentId),
    teamIds: teamIdsOf(match),
    title: t('chat.withOpponent'),
  };
  if (match.status === 'cancelled') return chat && <ChatButton {...chat} />;

  const squad = match.squads.find((each) => each.teamId === teamId);
  const { maxPlayers, fee, currency, message } = squad;
  const canEdit = !whyNotEdit(match, now);
  const canCancel = !whyNotCancel(match, now);
  const opens = (Sheet) => () => onOpen(Sheet, teamId);

  return (
    <Section title={t('matchEdits.title')}>
      <Card variant="rows">
        {chat && <ChatButton row {...chat} />}
        {isUpcoming(match, now) && (
          <Row
            icon="account-group-outline"
            title={t('matchEdits.places.action')}
            subtitle={t(maxPlayers ? 'matchEdits.places.some' : 'matchEdits.places.none', {
              maxPlayers,
            })}
            onPress={opens(PlacesSheet)}
          />
        )}
        <Row
          icon="cash"
          title={t('matchEdits.fee.action')}
          subtitle={
            fee
              ? t('matchEdits.fee.some', { fee: formatMoney(fee, currency) })
              : t('matchEdits.fee.none')
          }
          onPress={opens(FeeSheet)}
        />
        {(isUpcoming(match, now) || Boolean(message)) && (
          <Row
            icon="message-text-outline"
            title={t('matchEdits.message.action')}
            subtitle={t(message ? 'matchEdits.message.some' : 'matchEdits.message.none')}
            onPress={opens(MessageSheet)}
          />
        )}
        {canEdit && (
          <Row
            icon="shield-outline"
            title={t('matchEdits.opponent.action')}
            subtitle={match.awayTeam?.name ?? t('matchEdits.opponent.none')}
            onPress={opens(OpponentSheet)}
          />
        )}
        <PostRows match={match} squad={squad} now={now} onOpen={onOpen} />
        {isUpcoming(match, now) && !whyNotTheirs(match) && (
          <Row
            icon="calendar-arrow-right"
            title={t('matchEdits.move.action')}
            subtitle={moveHint(t, match, teamId, now)}
            onPress={opens(MoveSheet)}
          />
        )}
        {canCancel && (
          <Row
            icon="cancel"
            tone="error"
            title={t('matchEdits.cancel.action')}
            subtitle={t('matchEdits.cancel.hint', { context: isOwnMatch(match) ? 'own' : '' })}
            onPress={opens(CancelSheet)}
          />
        )}
      </Card>
    </Section>
  );
}
