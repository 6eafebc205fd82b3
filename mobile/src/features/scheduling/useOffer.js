import { useState } from 'react';
import { getZone, serverNow } from '../../utils/clock';
import { useGround } from '../grounds/queries';
import { lastOf, offerAfter, offerAgain, offerBooked, offerSent } from './offer';

/**
 * What the form offers a `team` that has these `matches`. It starts from the `booking`, the match
 * to play `again` or the `unsettled` request, or else follows the team's last match. Once fresh data
 * has come it is kept, so that no live update changes the time under the user's finger.
 */
export function useOffer(team, matches, { unsettled, booking, again, currency }) {
  const [kept, keep] = useState({});
  const context = { upcoming: matches.upcoming, now: serverNow(), zone: getZone() };

  function work() {
    if (booking) return offerBooked(booking);
    if (again) return offerAgain(again, team.id, currency, context);
    if (unsettled?.data.teamId === team.id) return offerSent(unsettled.data);
    return offerAfter(lastOf(matches.all, context.now), context);
  }

  const offer = kept[team.id] ?? work();
  if (!kept[team.id] && !matches.isFetching) keep({ ...kept, [team.id]: offer });

  const ground = useGround(offer.groundId).data;
  const isGone = ground && !(ground.active && ground.sports.includes(team.sport));
  const { likeLast, ...values } = isGone ? { ...offer, groundId: null, locationText: '' } : offer;
  return { values, likeLast, isLoading: matches.isLoading && !booking && !unsettled };
}
