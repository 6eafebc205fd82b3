import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { formatMoney, whyTooFine } from '#rules/money.js';
import { squadSchema } from '#rules/schemas/matches.js';
import { parse } from '#rules/schemas/parse.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { shareOf, whyNotCap } from '#rules/squads.js';
import { FormText } from '../../../components/form/FormText';

/** What each of so many would pay of a fee as it is typed. Null while that is no amount. */
export function typedShare(typed, currency, payers) {
  const fee = parse(squadSchema, { fee: typed }).value?.fee;
  return whyTooFine(fee, currency) ? null : shareOf({ fee, currency }, payers);
}

/** A side's own terms, bound to a form's `maxPlayers`, `fee` and `message`. Each may stay blank. */
export function SquadFields({ form, sport, currency }) {
  const { t } = useTranslation();
  const [typedCap, fee] = useWatch({ control: form.control, name: ['maxPlayers', 'fee'] });
  const cap = parse(squadSchema, { maxPlayers: typedCap }).value?.maxPlayers;
  const share = cap && !whyNotCap(cap, sport) && typedShare(fee, currency, cap);
  const hint = share
    ? t('matchEdits.fields.feeShare', { share: formatMoney(share, currency) })
    : t('matchEdits.fields.feeHint');
  return (
    <>
      <PlacesField form={form} sport={sport} />
      <FeeField form={form} currency={currency} hint={hint} />
      <MessageField form={form} />
    </>
  );
}

export function PlacesField({ sport, ...props }) {
  const { t } = useTranslation();
  return (
    <FormText
      name="maxPlayers"
      icon="account-group-outline"
      label={t('matchEdits.fields.places')}
      placeholder={t('matchEdits.places.none')}
      hint={t('matchEdits.fields.placesHint', { minimum: MINIMUM_PLAYERS[sport] })}
      inputMode="numeric"
      optional
      {...props}
    />
  );
}

export function FeeField({ currency, ...props }) {
  const { t } = useTranslation();
  return (
    <FormText
      name="fee"
      icon="cash"
      label={t('matchEdits.fields.fee', { currency })}
      placeholder={t('matchEdits.fields.feePlaceholder')}
      inputMode="decimal"
      optional
      {...props}
    />
  );
}

export function MessageField(props) {
  const { t } = useTranslation();
  return (
    <FormText
      name="message"
      label={t('matchEdits.fields.message')}
      placeholder={t('matchEdits.fields.messagePlaceholder')}
      max={MAX_LENGTH.description}
      optional
      multiline
      {...props}
    />
  );
}
