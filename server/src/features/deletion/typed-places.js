import { OPEN_STATUSES } from '#rules/challenges.js';
import { everyoneIn, playersOf, readTeam } from '../access/members.js';
import { readSides } from '../access/stand-ins.js';
import { standInsOf } from '../matches/announce.js';
import { aboutMatch } from '../matches/lock.js';
import { endProposal } from '../matches/move-proposal.js';
import { notifyEach } from '../notices/notify.js';

// A typed place may be someone's home, so it goes with their account. This is what that means for
// the matches still to be played there.

const upcoming = ({ db, now }) =>
  db('matches').where({ status: 'scheduled' }).where('startAt', '>', now);

export const matchesLosingPlace = (asker) =>
  upcoming(asker).where({ placeBy: asker.userId }).whereNotNull('locationText');

const proposalsLosingPlace = (work) =>
  upcoming(work)
    .where({ movePlaceBy: work.userId, moveState: 'proposed', moveHasPlace: true })
    .where('moveStartAt', '>', work.now);

const challengesLosingPlace = ({ db, userId }) =>
  db('challenges').where({ placeBy: userId }).whereIn('status', OPEN_STATUSES);

/** The teams to lock, so that nobody copies the user's words to a new match as they are erased. */
export const teamIdsThatMayCopy = async (work) => [
  ...(await challengesLosingPlace(work).pluck('fromTeamId')),
  ...(await matchesLosingPlace(work).pluck('homeTeamId')),
  ...(await proposalsLosingPlace(work).pluck('homeTeamId')),
  ...(await work.db('series').where({ placeBy: work.userId }).pluck('teamId')),
];

async function readTeams({ db }, teamIds) {
  const teams = [];
  for (const teamId of teamIds) teams.push(await readTeam(db, teamId));
  return teams;
}

async function withdrawProposals(work) {
  for (const match of await proposalsLosingPlace(work)) {
    const teams = await readSides(work.db, match);
    const team = teams.find(({ id }) => id === match.moveByTeamId);
    await endProposal(work, { match, teams, team }, 'cancelled');
  }
}

async function tellSquads(work) {
  const told = new Set();
  for (const match of await matchesLosingPlace(work).orderBy('startAt')) {
    const teams = await readSides(work.db, match);
    work.changed(everyoneIn(teams), 'match', match.id);
    // The nearest week speaks for its series, but not to another week's stand-ins.
    const subject = match.seriesId ?? match.id;
    const audience = told.has(subject) ? standInsOf : playersOf;
    told.add(subject);
    const notice = { type: 'match_place_erased', evenIfTold: true };
    await notifyEach(
      work,
      teams.map((team) => [audience(team), { ...notice, ...aboutMatch(match, team.id) }]),
    );
  }
}

export async function giveUpTypedPlaces(work) {
  await withdrawProposals(work);
  await tellSquads(work);
  for (const { id, fromTeamId, toTeamId } of await challengesLosingPlace(work)) {
    work.changed(everyoneIn(await readTeams(work, [fromTeamId, toTeamId])), 'challenge', id);
  }
}
