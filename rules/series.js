import { MAX_MATCHES_AHEAD, MAX_SERIES } from './limits.js';
import { problem } from './problems.js';
import { DAY, addDays, fromWallClock, minus, toWallClock } from './time.js';

// A series is a `firstDate` and a wall-clock `time`. Its weeks count from 0, cancelled ones too.

export const WEEKS_AHEAD = 4;

/** A series stops when this many of its matches in a row have had no answer at all. */
export const SILENT_WEEKS = 4;

export const ASK_AHEAD = 7 * DAY;

export const startOfWeek = ({ firstDate, time }, week, zone) =>
  fromWallClock(addDays(firstDate, 7 * week), time, zone);

/** The `firstDate` and `time` of a series whose week `week` starts at `startAt`. */
export function rhythmOf(startAt, week, zone) {
  const { date, time } = toWallClock(startAt, zone);
  return { firstDate: addDays(date, -7 * week), time };
}

/**
 * When a series needs its next week: four weeks before that week, or sooner if a kick-off will leave
 * fewer than four of `starts`, the times of its weeks ahead. Moves are what make the two differ.
 */
export function nextWeekDueAt(series, starts, zone) {
  const byRhythm = startOfWeek(series, series.weeksMade - WEEKS_AHEAD, zone);
  const byCount = [...starts].sort()[starts.length - WEEKS_AHEAD];
  return byCount && byCount < byRhythm ? byCount : byRhythm;
}

/** Whether a match follows its series. A week that has found an opponent is agreed with them alone. */
export const isWeekly = (match) => Boolean(match.seriesId) && !match.awayTeamId;

/** Whether the squad has been asked yet. For a week of a series, that happens a week ahead. */
export const isAsked = (match, now) => !isWeekly(match) || minus(match.startAt, ASK_AHEAD) <= now;

/** `singleCount` is the team's matches ahead outside its `seriesCount` running series. */
export function whyNoRoom({ singleCount, seriesCount }, { weekly = false } = {}) {
  if (weekly && seriesCount >= MAX_SERIES) return problem('too_many_series', { max: MAX_SERIES });
  const after = singleCount + seriesCount * WEEKS_AHEAD + (weekly ? WEEKS_AHEAD : 1);
  return after > MAX_MATCHES_AHEAD ? problem('too_many_matches', { max: MAX_MATCHES_AHEAD }) : null;
}
