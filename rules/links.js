/** The phone app opens `sportsteambooking://<path>`, and the web build `/app/<path>`. */
export const URL_SCHEME = 'sportsteambooking';

export const teamLink = (publicUrl, username) => `${publicUrl}/t/${username}`;
export const webLink = (publicUrl, path) => `${publicUrl}/app/${path}`;

/** Where the two kinds of link above begin. The phone app claims these paths, and no others. */
export const APP_LINK_PATHS = ['/t/', '/app/'];

/** A shared web link as the phone app's own link. Anything else comes back as it is. */
export const appLink = (link) =>
  link
    // Chat apps often take the sentence's full stop into the link.
    ?.replace(
      /^https?:\/\/[^/]+\/t\/(?:@|%40)?(\w+).*/,
      (whole, username) => `${URL_SCHEME}://${joinPath(username.toLowerCase())}`,
    )
    .replace(/^https?:\/\/[^/]+\/app\/(.*?)\.*$/, `${URL_SCHEME}://$1`);

export const joinPath = (username) => `join/${username}`;
export const usernameInJoinLink = (link) => appLink(link)?.match(/\/join\/(\w+)/)?.[1] ?? null;
/** The id in the address of a team's own screen, as a browser's address bar has it. */
export const teamIdInLink = (link) =>
  link
    .toLowerCase()
    .match(/(?:\/app|:\/)\/teams\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/)?.[1] ?? null;
export const isMatchLink = (link) => /\/matches\/[0-9a-f-]{36}/.test(link ?? '');
/** The server's own page for answering a match. The phone app leaves it to the browser. */
export const answerLink = (publicUrl, token) => `${publicUrl}/m/${token}`;
/** The server's own page of a tournament's fixtures, which needs no sign-in. */
export const tournamentLink = (publicUrl, id) => `${publicUrl}/c/${id}`;
export const matchPath = (matchId) => `matches/${matchId}`;
export const wantedPath = (matchId) => `${matchPath(matchId)}/wanted`;
export const bookingPath = (bookingId) => `bookings/${bookingId}`;

/** The server's own pages, which need no app and no sign-in. */
export const POLICY_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  deleteAccount: '/delete-account',
};
export const INBOX_PATH = 'notifications';
export const SETTINGS_PATH = 'settings';

const SUBJECT_PATHS = {
  match: matchPath,
  wanted: wantedPath,
  booking: bookingPath,
  team: (id) => `teams/${id}`,
  challenge: (id) => `challenges/${id}`,
  tournament: (id) => `tournaments/${id}`,
  ground: (id) => `owner/grounds/${id}`,
};

/** The screen of a notice's subject, as `subjectOf` gives it. One with none is read in the inbox. */
export const subjectPath = ({ kind, id }) => SUBJECT_PATHS[kind]?.(id) ?? INBOX_PATH;
