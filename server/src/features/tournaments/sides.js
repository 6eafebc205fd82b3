import {
  isAccepted,
  isListed,
  isLive,
  isRequested,
  whyEntriesClosed,
  whyNotEligible,
} from '#rules/entries.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { fold } from '#rules/text.js';
import { teamIdsOfUser } from '../access/members.js';

const BARE = { id: null, username: null, logoUrl: null };

/**
 * An entry as a reply shows it. A team that has not accepted is a bare name, except to an insider:
 * the organiser or one of its own leaders, who need to know which team is meant.
 */
export function toSide(entry, { sport }, isInsider) {
  const { id: entryId, name, status, team } = entry;
  const accepted = isAccepted(entry);
  const badge = accepted ? team : isInsider && team ? { ...team, logoUrl: null } : BARE;
  return { sport, ...badge, name, entryId, status, accepted };
}

export const teamsLedBy = (db, userId) =>
  db('teams')
    .whereIn('id', teamIdsOfUser(db, userId).whereIn('role', LEADER_ROLES))
    .orderBy(['nameKey', 'id']);

function byName(a, b) {
  const [first, second] = [fold(a.name), fold(b.name)];
  return first < second ? -1 : Number(first > second);
}

export const listedAmong = (entries) =>
  entries.filter((entry) => isListed(entry) && !entry.isHidden).sort(byName);

const withStatus = (team, entry) => ({
  ...team,
  entryId: entry?.id ?? null,
  status: entry?.status ?? null,
  accepted: isAccepted(entry),
});

export const requestsAmong = (entries) =>
  entries
    .filter((entry) => isRequested(entry) && !entry.isHidden)
    .map((entry) => withStatus(entry.team, entry));

/** Those of a leader's teams that are in a tournament, or could ask to be. */
export function entrantsAmong(teams, { tournament, entries, today }) {
  const canAsk = (team) =>
    !whyEntriesClosed(tournament, today) && !whyNotEligible(tournament, team);
  const entryOf = (team) => entries.find(({ teamId }) => teamId === team.id);
  return teams
    .map((team) => withStatus(team, entryOf(team)))
    .filter((team) => isLive(team) || canAsk(team));
}
