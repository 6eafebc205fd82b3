import { fromWallClock, toInstant, toWallClock } from '#rules/time.js';
import { i18n } from '../../i18n/i18n';
import { getZone } from '../../utils/clock';
import { formatDay, formatTime } from '../../utils/time';

/** The `YYYY-MM-DD` of an instant in the deployment's zone. */
export const dateOf = (instant) => toWallClock(instant, getZone()).date;

/** `formatDay` for a `YYYY-MM-DD`. */
export const formatDate = (date, now) => formatDay(fromWallClock(date, '12:00', getZone()), now);

/** "18:00–19:00" */
export const formatSpan = ({ startAt, endAt }) => `${formatTime(startAt)}–${formatTime(endAt)}`;

/** `text` about a slot of `date`'s grid, led by the slot's own date once midnight has passed. */
export const datedUnlessOn = (date, { startAt }, text) =>
  dateOf(startAt) === date ? text : i18n.t('grounds.dated', { startAt, text });

/** The instant in a route's param, which anyone can have typed, or null. */
export const instantIn = (param) => (Number.isNaN(Date.parse(param)) ? null : toInstant(param));
