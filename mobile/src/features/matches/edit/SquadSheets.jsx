import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asTyped, formatMoney } from '#rules/money.js';
import { squadSchema } from '#rules/schemas/matches.js';
import { sideOf } from '#rules/sides.js';
import { placesTaken } from '#rules/squads.js';
import { useConfig } from '../../../api/deployment';
import { FeeField, MessageField, PlacesField, typedShare } from '../components/SquadFields';
import { useEditSquad } from './queries';
import { EditSheet } from './EditSheet';
import { useEditForm } from './useEditForm';
import { WhoMoves } from './WhoMoves';

// What one side keeps to itself. `squad` is its entry in the match's `squads`.

function useSquadForm({ match, squad: { teamId }, onClose }, current, suggested) {
  const write = useEditSquad(match.id);
  const save = (fields) => write.mutateAsync({ ...fields, teamId });
  return useEditForm({ schema: squadSchema, current, suggested, save, onClose });
}

export function PlacesSheet(props) {
  const { t } = useTranslation();
  const { match, squad } = props;
  const form = useSquadForm(props, { maxPlayers: String(squad.maxPlayers ?? '') });
  const typed = useWatch({ control: form.control, name: 'maxPlayers' });
  return (
    <EditSheet match={match} form={form} title={t('matchEdits.places.title')}>
      <PlacesField form={form} sport={match.sport} autoFocus />
      {form.isChanged('maxPlayers') && <WhoMoves match={match} squad={squad} typed={typed} />}
    </EditSheet>
  );
}

export function FeeSheet(props) {
  const { t } = useTranslation();
  const { match, squad } = props;
  const config = useConfig().data;
  const currency = squad.currency ?? config.currency;
  // A ground may charge in another currency, and its figure would then be wrong here.
  const price = !squad.fee && match.bookedCurrency === currency ? match.bookedPrice : null;
  const form = useSquadForm(props, { fee: asTyped(squad.fee) }, price && { fee: asTyped(price) });
  const fee = useWatch({ control: form.control, name: 'fee' });
  const count = placesTaken(sideOf(match, squad.teamId).yesCount, squad.maxPlayers);
  const share = typedShare(fee, currency, count);
  const hint = [
    price && fee === asTyped(price) && t('matchEdits.fee.fromBooking'),
    share
      ? t('matchEdits.fee.share', { count, share: formatMoney(share, currency) })
      : t('matchEdits.fields.feeHint'),
  ];
  return (
    <EditSheet match={match} form={form} title={t('matchEdits.fee.title')}>
      <FeeField form={form} currency={currency} hint={hint.filter(Boolean).join(' ')} autoFocus />
    </EditSheet>
  );
}

export function MessageSheet(props) {
  const { t } = useTranslation();
  const form = useSquadForm(props, { message: props.squad.message ?? '' });
  return (
    <EditSheet match={props.match} form={form} title={t('matchEdits.message.title')}>
      <MessageField form={form} hint={t('matchEdits.message.hint')} autoFocus />
    </EditSheet>
  );
}
