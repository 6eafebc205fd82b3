import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../places/queries';

const FULL = 'D MMM YYYY';

/** "6 Mar 2030", "6 – 7 Mar 2030" or "28 Feb – 2 Mar 2030": what both ends share is said once. */
function datesOf({ startDate, endDate }, t) {
  const [start, end] = [moment.utc(startDate), moment.utc(endDate)];
  if (startDate === endDate) return end.format(FULL);
  const shortest = start.isSame(end, 'month') ? 'D' : start.isSame(end, 'year') ? 'D MMM' : FULL;
  return t('tournaments.range', { from: start.format(shortest), to: end.format(FULL) });
}

export const shownStatusOf = ({ cancelledAt, status }) => (cancelledAt ? 'cancelled' : status);

/** A tournament's facts as text. `line(...parts)` puts some of them on one line. */
export function useWording(tournament) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(tournament.cityId);
  const line = (...parts) => parts.filter(Boolean).join(t('teams.separator'));
  return {
    line,
    sport: t(`terms.sport.${tournament.sport}`),
    dates: datesOf(tournament, t),
    venue: line(tournament.groundName ?? tournament.locationText ?? t('tournaments.noVenue'), city),
  };
}
