import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { formatMoney, whyTooFine } from '#rules/money.js';
import { squadSchema } from '#rules/schemas/matches.js';
import { parse } from '#rules/schemas/parse.js';
import { MINIMUM_PLAYERS } from '#rules/sports.js';
import { shareOf, whyNotCap } from '#rules/squads.js';
import { FormText } from '../../../components/form/FormText';

/** Each player's share once every place is taken. Null while what is typed does not give one. */
function fullShare(typed, sport, currency) {
  const { maxPlayers, fee } = parse(squadSchema, typed).value ?? {};
  if (!maxPlayers || whyNotCap(maxPlayers, sport) || whyTooFine(fee, currency)) return null;
  return shareOf({ fee, currency, maxPlayers }, maxPlayers);
}

/** A side's own terms, bound to a form's `maxPlayers`, `fee` and `message`. Each may stay blank. */
export function SquadFields({ form, sport, currency }) {
  const { t } = useTranslation();
  const [maxPlayers, fee] = useWatch({ control: form.control, name: ['maxPlayers', 'fee'] });
  const share = fullShare({ maxPlayers, fee }, sport, currency);
  return (
    <>
      <FormText
        form={form}
        name="maxPlayers"
        icon="account-group-outline"
        label={t('matchEdits.fields.places')}
        placeholder={t('matchEdits.fields.placesPlaceholder')}
        hint={t('matchEdits.fields.placesHint', { minimum: MINIMUM_PLAYERS[sport] })}
        inputMode="numeric"
        optional
      />
      <FormText
        form={form}
        name="fee"
        icon="cash"
        label={t('matchEdits.fields.fee', { currency })}
        placeholder={t('matchEdits.fields.feePlaceholder')}
        hint={
          share
            ? t('matchEdits.fields.feeShare', { share: formatMoney(share, currency) })
            : t('matchEdits.fields.feeHint')
        }
        inputMode="decimal"
        optional
      />
      <FormText
        form={form}
        name="message"
        label={t('matchEdits.fields.message')}
        placeholder={t('matchEdits.fields.messagePlaceholder')}
        max={MAX_LENGTH.description}
        optional
        multiline
      />
    </>
  );
}
