import { personalLink } from '../../src/features/links/store.js';

const pathOf = (url) => new URL(url).pathname;

/** A page's words, without its markup. */
export const wordsOn = ({ body }) =>
  body
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

export const hiddenIn = ({ body }) =>
  Object.fromEntries(
    [...body.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map((each) => each.slice(1)),
  );

/** Gets a server's links, as paths, and uses them as a browser with no token would. */
export function linkVisitor({ anonymous, context }) {
  const linksOf = (team, match) => team.captain.get(`/matches/${match.id}/link?teamId=${team.id}`);
  return {
    sideLink: async (team, match) => pathOf((await linksOf(team, match)).url),
    seriesLink: async (team, match) => pathOf((await linksOf(team, match)).seriesUrl),
    ownLink: async (team, match, { id: userId }) =>
      pathOf(await personalLink(context, { matchId: match.id, teamId: team.id, userId })),
    open: (path, cookie) => anonymous.call('GET', path, undefined, cookie ? { cookie } : {}),
    submit: (path, fields) =>
      anonymous.call('POST', path, String(new URLSearchParams(fields)), {
        'content-type': 'application/x-www-form-urlencoded',
      }),
  };
}
