import 'moment-timezone';
import { DAY, HOUR, fromWallClock, plus, toWallClock } from '#rules/time.js';
import { createClient } from './client.js';
import { postWanted } from './wanted.js';

const ZONE = 'Asia/Kathmandu';

/**
 * Sets scenes through the real API, for server tests, browser journeys and benchmarks alike.
 * `tokenFor(contact)` signs someone in, and `now()` is the server's time.
 */
export function createWorld({ url, tokenFor, now }) {
  const anonymous = createClient(url);
  // Unique across worlds that share a database. It is a word of each username, so no search starts it.
  const tag = `q0${Math.random().toString(36).slice(2, 6)}`;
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
      agreesToTerms: true,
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

  /** A player who is only a name, with an `id` like anyone's. */
  async function name({ id, captain }, displayName = `Guest ${++serial}`) {
    const added = await captain.post(`/teams/${id}/members`, { displayName });
    return { ...added, id: added.userId };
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

  /** The team's own match, by default at 07:00 in two days. */
  const ownMatch = (team, fields) =>
    team.captain.post('/matches', { teamId: team.id, startAt: at(2, '07:00'), ...fields });

  /** Each of `people` gives the same answer. Gives the match as the last of them sees it. */
  async function answer(match, people, state, more) {
    let seen;
    for (const person of people) {
      seen = await person.put(`/matches/${match.id}/availability`, { state, ...more });
    }
    return seen;
  }

  /** `person`, or someone new, answers the team's post for a player and is accepted. */
  async function standIn(match, team, person) {
    person ??= await user();
    const post = await postWanted(team, match, { players: 1 });
    await team.captain.post(`${await post.offer(person, { forTeamId: team.id })}/accept`);
    return person;
  }

  /** The city's own coordinates, else those of a town in its district. */
  async function pinIn(id) {
    places ??= (await anonymous.get('/places')).items;
    const city = places.find((place) => place.id === id);
    const near = [city, ...places.filter(({ parentId }) => parentId === city?.parentId)];
    const town = near.find((place) => place?.lat);
    return town && { lat: town.lat, lng: town.lng };
  }

  const groundFields = async (fields) => ({
    name: `Ground ${++serial}`,
    sports: ['futsal'],
    address: 'Maharajgunj Road',
    lat: 27.7361,
    lng: 85.3305,
    cityId: await cityId(),
    openTime: '06:00',
    closeTime: '22:00',
    slotMinutes: 60,
    pricePerSlot: '1500',
    currency: 'NPR',
    ...(fields?.cityId && (await pinIn(fields.cityId))),
    ...fields,
  });

  /** A ground with its `owner`. */
  async function ground({ owner, ...fields } = {}) {
    owner ??= await user({ role: 'owner' });
    return { ...(await owner.post('/grounds', await groundFields(fields))), owner };
  }

  /** The date in Kathmandu so many days from now, and the instant of a time on it. */
  const day = (days) => toWallClock(plus(now(), days * DAY), ZONE).date;
  const at = (days, time) => fromWallClock(day(days), time, ZONE);

  const book = (person, { id }, startAt, more) =>
    person.post('/bookings', { groundId: id, startAt, ...more });

  /** A tournament with its `organiser`, running `from` and `to` so many days from now. */
  async function tournament({ organiser, from = 7, to = from + 1, ...fields } = {}) {
    organiser ??= await user({ role: 'owner' });
    const made = await organiser.post('/tournaments', {
      name: `Cup ${++serial}`,
      sport: 'futsal',
      startDate: day(from),
      endDate: day(to),
      description: 'Sixteen teams, straight knock-out.',
      entryInfo: 'NPR 5,000 a team.',
      ...fields,
    });
    return { ...made, organiser };
  }

  async function notices(person, type) {
    const { items } = await person.get('/notifications?limit=100');
    return items.filter((notice) => !type || notice.type === type);
  }

  const scenes = {
    user,
    teamFields,
    team,
    join,
    name,
    setRole,
    challenge,
    match,
    ownMatch,
    answer,
    standIn,
    notices,
  };
  const venues = { groundFields, ground, day, at, book, tournament };
  return { anonymous, account, cityId, ...scenes, ...venues };
}
