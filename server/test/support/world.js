import { HOUR, plus } from '#rules/time.js';
import { createClient } from './client.js';

/**
 * Sets scenes through the real API, for server tests, browser journeys and benchmarks alike.
 * `tokenFor(contact)` signs someone in, and `now()` is the server's time.
 */
export function createWorld({ url, tokenFor, now }) {
  const anonymous = createClient(url);
  // Unique across worlds that share a database.
  const tag = Math.random().toString(36).slice(2, 6);
  let serial = 0;
  let places;

  async function cityId(name = 'Kathmandu') {
    places ??= (await anonymous.get('/places')).items;
    return places.find((place) => place.level === 'city' && place.name === name).id;
  }

  /** Someone who has signed in and has no profile yet. */
  const account = async (contact = `new_${tag}_${++serial}@example.com`) =>
    createClient(url, await tokenFor(contact));

  /** A signed-in person with a profile: a client that also has `id`, `username` and `contact`. */
  async function user({ contact, ...profile } = {}) {
    const username = profile.username ?? `user_${tag}_${++serial}`;
    const displayName = `Player ${serial}`;
    contact ??= `${username}@example.com`;
    const client = await account(contact);
    const saved = await client.put('/me', {
      username,
      displayName,
      role: 'player',
      cityId: await cityId(),
      sports: ['futsal'],
      skill: 'intermediate',
      ...profile,
    });
    return { ...saved, ...client, contact };
  }

  const teamFields = async (fields) => ({
    name: `Team ${++serial}`,
    username: `team_${tag}_${serial}`,
    sport: 'futsal',
    skill: 'intermediate',
    cityId: await cityId(),
    ...fields,
  });

  async function join(team, person) {
    await person.post('/teams/join', { username: team.username });
    await team.captain.post(`/teams/${team.id}/members/${person.id}/approve`);
    return person;
  }

  /** A team of `size` with its `captain`, and `people`, who start with the captain. */
  async function team({ size = 1, captain, ...fields } = {}) {
    captain ??= await user();
    const made = { ...(await captain.post('/teams', await teamFields(fields))), captain };
    const people = [captain];
    while (people.length < size) people.push(await join(made, await user()));
    return { ...made, people };
  }

  const setRole = (team, person, role) =>
    team.captain.patch(`/teams/${team.id}/members/${person.id}`, { role });

  const challenge = (from, to, { inHours = 48, ...terms } = {}) =>
    from.captain.post('/challenges', {
      fromTeamId: from.id,
      toTeamId: to.id,
      proposedAt: plus(now(), inHours * HOUR),
      locationText: 'Dhuku Futsal, Maharajgunj',
      ...terms,
    });

  async function match(home, away, terms) {
    const { id, version } = await challenge(home, away, terms);
    const { matchId } = await away.captain.post(`/challenges/${id}/accept`, { version });
    return home.captain.get(`/matches/${matchId}`);
  }

  /** Each of `people` gives the same answer. Gives the match as the last of them sees it. */
  async function answer(match, people, state, more) {
    let seen;
    for (const person of people) {
      seen = await person.put(`/matches/${match.id}/availability`, { state, ...more });
    }
    return seen;
  }

  async function notices(person, type) {
    const { items } = await person.get('/notifications?limit=100');
    return items.filter((notice) => !type || notice.type === type);
  }

  const scenes = { user, teamFields, team, join, setRole, challenge, match, answer, notices };
  return { anonymous, account, cityId, ...scenes };
}
