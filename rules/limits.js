import { DAY, HOUR, MINUTE, SECOND } from './time.js';

export const MAX_IDEMPOTENCY_KEY_LENGTH = 255;
export const MAX_BODY_BYTES = 100 * 1024;
export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const REQUEST_TIMEOUT = 15 * SECOND;
export const UPLOAD_TIMEOUT = 3 * MINUTE;

/** In characters, as `charCount` counts them. */
export const MAX_LENGTH = {
  name: 50,
  note: 200,
  location: 200,
  description: 500,
  message: 2000,
  contact: 254,
  /** What may be pasted where a username is expected: a whole invitation. */
  pasted: 1000,
  /** A list of players, pasted from a group chat. */
  nameList: 4000,
};

export const USERNAME_LENGTH = { min: 3, max: 20 };

export const SIGN_IN = {
  codeDigits: 6,
  codeLifetime: 10 * MINUTE,
  liveCodes: 2,
  resendWait: 60 * SECOND,
  tokenLifetime: 30 * DAY,
  /** A token older than this is renewed the next time that the app is used. */
  renewAfter: DAY,
};

export const MAX_VICE_CAPTAINS = 2;
export const MAX_MEMBERS = 60;
export const MAX_TEAM_REQUESTS = 100;
export const MAX_EARLIER_USERNAMES = 5;
export const MAX_USER_TEAMS = 20;
export const REJOIN_WAIT = DAY;
export const INVITATION_LIFETIME = 14 * DAY;
export const MAX_TEAM_INVITATIONS = 60;
export const REINVITE_WAIT = DAY;

export const CHALLENGE_LEAD = 2 * HOUR;
export const RECHALLENGE_WAIT = DAY;

export const MAX_WANTED_PLAYERS = 20;
export const MAX_WAITING_OFFERS = 50;

export const MAX_UNANSWERED_MESSAGES = 5;
export const MAX_MESSAGES_A_MINUTE = 30;

export const MAX_SERIES = 5;
export const MAX_MATCHES_AHEAD = 60;
export const SCHEDULING_HORIZON = 366 * DAY;

export const KEEP_CLOSED_REPORTS = 30 * DAY;

/** How long a match or booking stays in a calendar feed after it starts. */
export const CALENDAR_HISTORY = 90 * DAY;

/** These two count all the accounts of one mailbox. */
export const MAX_BOOKINGS_IN_ALL = 20;
export const MAX_UNFINISHED_TOURNAMENTS = 20;
export const MAX_TOURNAMENT_DAYS = 366;

export const MAX_SCORE = 999;
export const CORRECTION_WINDOW = 7 * DAY;
export const MIN_RATINGS = 3;

/**
 * How often one person may do a thing in any 24 hours: in `all`, and to `each` team, ground or
 * match. Their sentences are the problems `daily_<kind>` and `daily_<kind>_each`.
 */
export const DAILY_CAPS = {
  teams: { all: 10 },
  requests: { all: 40, each: 5 },
  invitations: { all: 80, each: 5 },
  challenges: { all: 60, each: 10 },
  matches: { all: 120, each: 70 },
  moves: { all: 120, each: 10 },
  /** Counted for the player, whoever holds the link. */
  link_answers: { each: 20 },
  posts: { all: 60, each: 10 },
  offers: { all: 40, each: 5 },
  bookings: { all: 40 },
  tournaments: { all: 40 },
  entries: { all: 500, each: 10 },
  named_entries: { all: 500 },
  draws: { all: 60, each: 20 },
  fixture_changes: { all: 1500, each: 20 },
  entry_requests: { all: 40, each: 10 },
  reports: { all: 20 },
  /** Messages that carry notices to the person, by e-mail or SMS. Sign-in codes are not counted. */
  mails: { all: 10 },
  /** Those of them that hold only requests and challenges, which must not crowd out match news. */
  strangerMails: { all: 5 },
};
