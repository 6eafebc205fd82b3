import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CANCEL_LEAD, isTooLateToCancel, whyNotBook } from '#rules/bookings.js';
import { formatMoney } from '#rules/money.js';
import { priceOfSlot } from '#rules/prices.js';
import { problem } from '#rules/problems.js';
import { HOUR, MINUTE, plus } from '#rules/time.js';
import { hasNoPlace, suitsMatch } from '#rules/venue.js';
import { isRetryable, problemText } from '../../../api/errors';
import { Callout } from '../../../components/Callout';
import { Capsule } from '../../../components/Capsule';
import { ChipGroup } from '../../../components/Chip';
import { Failure } from '../../../components/Failure';
import { Field } from '../../../components/form/Field';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { colors, radii } from '../../../theme/tokens';
import { getZone, useNow } from '../../../utils/clock';
import { useMyTeams } from '../../teams/queries';
import { BookingFacts } from './BookingFacts';
import { useBook } from '../queries';
import { slotText } from '../slotText';

/**
 * The whole page for a slot that exists. `preset` is the id of the team to start with,
 * and `match` the one that the user came from.
 */
export function Offer({ header, ground, slot, preset, match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const teams = useMyTeams().data;
  const write = useBook(ground.id);
  const [chosenId, setTeamId] = useState(preset ?? null);
  const teamId = teams && !teams.some(({ id }) => id === chosenId) ? null : chosenId;
  const isForTeam = Boolean(match) && teamId === preset;
  const matchId =
    isForTeam && suitsMatch({ ...slot, groundId: ground.id }, match) ? match.id : null;
  // The terms never change under the user's finger: only a refusal that names the new ones moves them.
  const [shown, setShown] = useState({
    endAt: slot.endAt,
    price: priceOfSlot(ground, slot.startAt, getZone()),
    currency: ground.currency,
  });
  const objection = ground.barred
    ? problem('barred')
    : whyNotBook({ ground, slot, busy: [], futureCount: 0, now });
  // A try that got no answer may have booked, and only the same request again can find out.
  const unsettled = write.isPending || (write.isError && isRetryable(write.error));

  function onError({ code, params }) {
    if (code === 'price_changed') setShown({ ...shown, ...params });
    if (code === 'slot_changed') {
      const { minutes, ...price } = params;
      setShown({ ...price, endAt: plus(slot.startAt, minutes * MINUTE) });
    }
    if (code !== 'slot_taken') return;
    const back = {
      groundId: ground.id,
      at: slot.startAt,
      teamId: preset,
      matchId: match?.id,
      taken: true,
    };
    navigation.popTo('GroundDetail', back);
  }
  const book = () =>
    write.mutate(
      { startAt: slot.startAt, teamId, matchId, ...shown },
      { onError, onSuccess: ({ id }) => navigation.replace('MyBookings', { booked: id }) },
    );

  const heldId = write.error?.code === 'slot_yours' && write.error.params.bookingId;
  const action = heldId
    ? {
        title: t('bookings.confirm.seeYours'),
        onPress: () => navigation.replace('BookingDetail', { bookingId: heldId }),
      }
    : {
        title: t('bookings.confirm.book'),
        write: true,
        busy: write.isPending,
        disabled: Boolean(objection),
        onPress: book,
      };
  const facts = { ...slot, ...shown, groundName: ground.name, address: ground.address };
  const capsule = (
    <>
      <View style={styles.failure}>
        <Failure error={write.error} onRetry={book} />
      </View>
      <Capsule
        title={formatMoney(shown.price, shown.currency)}
        caption={slotText(t, facts, now)}
        action={action}
      />
    </>
  );
  const hours = CANCEL_LEAD / HOUR;
  return (
    <Page header={header} capsule={capsule}>
      {objection && <Callout tone="error" message={problemText(objection)} />}
      {!objection && isTooLateToCancel(slot, now) && (
        <Callout tone="warning" message={t('bookings.confirm.tooLate', { hours })} />
      )}
      {isForTeam && !matchId && (
        <Callout
          tone="warning"
          message={t('bookings.confirm.notForMatch', { startAt: match.startAt })}
        />
      )}
      {matchId && hasNoPlace(match) && <Callout message={t('bookings.confirm.setsPlace')} />}
      <BookingFacts booking={facts} now={now} />
      <Text color="secondary">{t('bookings.confirm.contact')}</Text>
      {teams?.length > 0 && (
        <Field
          label={t('bookings.confirm.bookFor')}
          hint={teamId && t('bookings.confirm.squadSees')}
        >
          <ChipGroup
            label={t('bookings.confirm.bookFor')}
            options={[
              { value: null, label: t('bookings.confirm.justMe') },
              ...teams.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={teamId}
            disabled={unsettled}
            onChange={setTeamId}
          />
        </Field>
      )}
      {!isTooLateToCancel(slot, now) && (
        <Text color="secondary">{t('bookings.confirm.canCancel', { hours })}</Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // A callout's tint is see-through, and this one floats over the page.
  failure: { borderRadius: radii.field, backgroundColor: colors.page },
});
