import { TIME_FORMATS } from '#rules/i18n.js';
import { addDays, fromWallClock, inZone, toWallClock } from '#rules/time.js';
import { i18n } from '../i18n/i18n';
import { getZone } from './clock';

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const USUAL_START = '18:00';

const local = (instant) => inZone(instant, getZone());

/** "18:30" */
export const formatTime = (instant) => local(instant).format(TIME_FORMATS.time);

/** "Today", "Tomorrow", "Yesterday" or "Sat 6 Mar", with the year when it is not this one. */
export function formatDay(instant, now) {
  const day = local(instant).startOf('day');
  const today = local(now).startOf('day');
  const near = NEAR_DAYS[day.diff(today, 'days')];
  if (near) return i18n.t(near);
  return day.format(day.isSame(today, 'year') ? TIME_FORMATS.date : `${TIME_FORMATS.date} YYYY`);
}

/** "Tomorrow, 18:30" */
export const formatWhen = (instant, now) =>
  i18n.t('common.dayAndTime', { day: formatDay(instant, now), time: formatTime(instant) });

/** "in 3 hours" or "5 minutes ago" */
export const formatRelative = (instant, now) => local(instant).from(now);

/** "Saturday" */
export const formatWeekday = (instant) => local(instant).format('dddd');

/** The city that the deployment's zone is named for: "Kathmandu". */
export const zoneCity = () => getZone().split('/').at(-1).replaceAll('_', ' ');

/** When a match is offered for, if nothing better is known. */
export const tomorrowEvening = (now) =>
  fromWallClock(addDays(toWallClock(now, getZone()).date, 1), USUAL_START, getZone());
