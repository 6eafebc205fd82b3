import { useEffect } from 'react';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { mixed } from 'yup';
import { whyNotStartAt } from '#rules/matches.js';
import { REQUIRED } from '#rules/schemas/fields.js';
import { newMatchSchema } from '#rules/schemas/matches.js';
import { useCreation } from '../../api/creations';
import { useRecordForm } from '../../components/form/useRecordForm';
import { serverNow } from '../../utils/clock';
import { useAskForNotifications } from '../notices/permission';
import { useHandOver } from '../challenges/handOver';
import { matchCreation } from './queries';

const { startAt, opponentName } = newMatchSchema.fields;

const schema = newMatchSchema.omit(['teamId', 'bookingId']).shape({
  startAt: startAt.test((value, { createError }) => {
    const message = value && whyNotStartAt(value, serverNow());
    return message ? createError({ message }) : true;
  }),
  // A name typed earlier stays in the form, in case its chip is chosen again.
  opponentName: mixed().when('against', ([against]) =>
    against === 'named' ? opponentName.required(REQUIRED) : mixed().strip(),
  ),
});

/** Whether a match with these terms is played in the `booking`'s slot. */
export const fitsBooking = (booking, { startAt: at, groundId }) =>
  booking?.status === 'confirmed' &&
  booking.groundId === groundId &&
  booking.startAt <= at &&
  at < booking.endAt;

/** A `useRecordForm` that schedules `team`'s match and opens it. `challenge(rivalId)` goes to the Composer instead. */
export function useNewMatchForm(team, offered, { booking, unsettled }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const askForNotifications = useAskForNotifications();
  const handOver = useHandOver();

  /** Takes this screen out of the stack, wherever it is by now, and puts `instead` in its place. */
  const leave = (...instead) =>
    navigation.dispatch((state) => {
      const routes = state.routes.flatMap((route) => (route.key === key ? instead : route));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  const form = useRecordForm({
    schema,
    blank: offered,
    // Fields not yet touched follow the offer, which changes with the team.
    offered,
    creation: useCreation(matchCreation, { formId: unsettled?.formId }),
    prepare: ({ against: _, ...terms }) => ({
      ...terms,
      teamId: team.id,
      bookingId: booking?.teamId === team.id && fitsBooking(booking, terms) ? booking.id : null,
    }),
    onSaved({ id: matchId }) {
      askForNotifications();
      const next = form.getValues('against') === 'wanted' && { find: 'opponent' };
      leave({ name: 'MatchDetail', params: { matchId, ...next } });
    },
  });

  const { control, trigger } = form;
  const time = useWatch({ control, name: 'startAt' });
  useEffect(() => {
    if (time) trigger('startAt');
  }, [time, trigger]);

  function challenge(toTeamId) {
    function onSent() {
      form.allowLeaving();
      leave();
    }
    const draftId = handOver({ ...form.getValues(), onSent });
    navigation.navigate('ChallengeComposer', { fromTeamId: team.id, toTeamId, draftId });
  }

  return { ...form, challenge };
}
