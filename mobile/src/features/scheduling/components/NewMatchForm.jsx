import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/deployment';
import { Callout } from '../../../components/Callout';
import { Capsule } from '../../../components/Capsule';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { UnconfirmedForm } from '../../../components/form/Unconfirmed';
import { Page } from '../../../components/Page';
import { useNow } from '../../../utils/clock';
import { formatWhen, zoneCity } from '../../../utils/time';
import { FormVenue } from '../../grounds/components/FormVenue';
import { placeOf } from '../../grounds/placeOf';
import { useGround } from '../../grounds/queries';
import { ClashWarning } from '../../matches/components/ClashWarning';
import { SquadFields } from '../../matches/components/SquadFields';
import { rivalIn } from '../../matches/rivalIn';
import { useTeamMatches } from '../../matches/useTeamMatches';
import { EveryWeek, rhythmText } from './EveryWeek';
import { useUnsettledMatch } from '../queries';
import { fitsBooking, useNewMatchForm } from '../useNewMatchForm';
import { useOffer } from '../useOffer';
import { WhoPlays } from './WhoPlays';

/** The whole page. One of `teams` plays, and it may start from a `booking` or play a match `again`. */
export function NewMatchForm({ header, teams, teamId, booking, again }) {
  const { t } = useTranslation();
  const config = useConfig().data;
  const currency = booking?.currency ?? config.currency;
  const unsettled = useUnsettledMatch();
  const [chosenId, chooseTeam] = useState(teamId ?? unsettled?.data.teamId);
  const team = teams.find(({ id }) => id === chosenId) ?? teams[0];
  const matches = useTeamMatches(team.id);
  const offer = useOffer(team, matches, { unsettled, booking, again, currency });
  const form = useNewMatchForm(team, offer.values, { booking, unsettled });
  const [against, startAt, groundId, repeat] = useWatch({
    control: form.control,
    name: ['against', 'startAt', 'groundId', 'repeat'],
  });

  if (form.unconfirmed) {
    return (
      <Page header={header}>
        <UnconfirmedForm form={{ ...form, unconfirmed: { name: t('newMatch.theMatch') } }} />
      </Page>
    );
  }

  const isOwn = against !== 'onApp';
  const rival = again && rivalIn(again, team.id);
  const booked = fitsBooking(booking, { startAt, groundId });
  const waits = offer.isLoading && !form.formState.dirtyFields.startAt;
  const action = isOwn
    ? { write: true, title: t('newMatch.schedule'), busy: form.busy, onPress: form.submit }
    : { title: t('newMatch.toComposer'), onPress: () => form.challenge(rival?.id) };
  const capsule = <Summary form={form} waits={waits} action={{ ...action, disabled: waits }} />;
  return (
    <Page header={header} capsule={capsule}>
      <Failure error={form.failure} onRetry={form.submit} />
      <WhoPlays form={form} teams={teams} team={team} onTeam={chooseTeam} rival={rival} />
      <Card variant="form">
        {booking && <BookingNote booking={booking} booked={booked} />}
        <FormDateTime
          form={form}
          name="startAt"
          label={t('newMatch.when')}
          hint={
            startAt && startAt === offer.likeLast
              ? t('newMatch.likeLast')
              : t('newMatch.whenHint', { city: zoneCity() })
          }
        />
        <ClashWarning
          opens
          teamId={team.id}
          startAt={!form.busy && startAt}
          weekly={isOwn && repeat}
        />

        <FormVenue form={form} sport={team.sport} booked={booked} />
      </Card>
      {isOwn && (
        <>
          <EveryWeek form={form} startAt={startAt} booked={booked} />
          <Card variant="form">
            <SquadFields form={form} sport={team.sport} currency={currency} />
          </Card>
        </>
      )}
    </Page>
  );
}

function BookingNote({ booking, booked }) {
  const { t } = useTranslation();
  if (booked) return <Callout tone="success" message={t('newMatch.booking.held')} />;
  const why = booking.status.startsWith('cancelled') ? 'cancelled' : 'left';
  return <Callout tone="warning" message={t(`newMatch.booking.${why}`)} />;
}

/** Says what the button will schedule, since those fields may be out of sight. */
function Summary({ form, waits, action }) {
  const { t } = useTranslation();
  const now = useNow();
  const { against, startAt, repeat, groundId, locationText } = useWatch({ control: form.control });
  const groundName = useGround(groundId).data?.name;
  if (waits) return <Capsule title={t('newMatch.lookingUp')} action={action} />;
  if (!startAt) return <Capsule title={t('newMatch.noTime')} action={action} />;
  const caption =
    repeat && against !== 'onApp'
      ? rhythmText(t, startAt)
      : placeOf({ groundName, locationText: locationText.trim() });
  return <Capsule title={formatWhen(startAt, now)} caption={caption} action={action} />;
}
