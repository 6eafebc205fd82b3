// A match has a home side and perhaps an away side. Each is a team on the app, or only a name, and
// only a team has answers and ready. The fields that start with `home` or `away` are read here.

export const SIDES = ['home', 'away'];

/** The teams on the app that play in a match, home first. */
export const teamIdsOf = (match) => [match.homeTeamId, match.awayTeamId].filter(Boolean);

/** A team's own match has no other team on the app in it, and only its squad can see it. */
export const isOwnMatch = (match) => teamIdsOf(match).length < 2;

export const hasOpponent = (match) => Boolean(match.awayTeamId ?? match.awayName ?? match.awayTeam);

export const opponentIdOf = (match, teamId) => teamIdsOf(match).find((id) => id !== teamId) ?? null;

const isAway = (match, teamId) => Boolean(teamId) && teamId === match.awayTeamId;

const readSide = (match, side) => ({
  teamId: match[`${side}TeamId`],
  team: match[`${side}Team`],
  score: match[`${side}Score`],
  ready: Boolean(match[`${side}Ready`]),
  yesCount: match[`${side}YesCount`],
  cleared: Boolean(match[`${side}Cleared`]),
});

export const sideOf = (match, teamId) => readSide(match, isAway(match, teamId) ? 'away' : 'home');

/** The one or two sides of a match as the API gives it: home first, unless `firstTeamId` is away. */
export function sidesOf(match, firstTeamId) {
  const sides = SIDES.map((side) => readSide(match, side)).filter(({ team }) => team);
  return isAway(match, firstTeamId) ? sides.reverse() : sides;
}

/** A side's values under the match's own names: `{ready: true}` may give `{awayReady: true}`. */
export function sideFields(match, teamId, values) {
  const side = isAway(match, teamId) ? 'away' : 'home';
  const named = (name) => side + name[0].toUpperCase() + name.slice(1);
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [named(name), value]));
}
