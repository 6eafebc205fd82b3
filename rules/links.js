/** The phone app opens `sportsteambooking://<path>`, and the web build `/app/<path>`. */
export const URL_SCHEME = 'sportsteambooking';

export const teamLink = (publicUrl, username) => `${publicUrl}/t/${username}`;
export const webLink = (publicUrl, path) => `${publicUrl}/app/${path}`;

export const joinPath = (username) => `join/${username}`;
export const usernameInJoinLink = (link) => link?.match(/\/join\/(\w+)/)?.[1] ?? null;
export const matchPath = (matchId) => `matches/${matchId}`;
export const bookingPath = (bookingId) => `bookings/${bookingId}`;
