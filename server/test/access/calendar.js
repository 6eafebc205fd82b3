import { CALLERS, MEMBERS, WITH_PROFILE } from './scene.js';

const pathFrom = async (person, route) => [new URL((await person.get(route)).url).pathname];

export const calendarRoutes = {
  'GET /me/calendar': [WITH_PROFILE, () => ['/me/calendar']],
  'POST /me/calendar/reset': [WITH_PROFILE, () => ['/me/calendar/reset']],
  'GET /matches/:id/calendar': [
    [...MEMBERS, 'rival'],
    async (s) => [`${await s.match()}/calendar`],
  ],
  'GET /calendars/:userId/:key/feed.ics': [CALLERS, (s) => pathFrom(s.teammate, '/me/calendar')],
  'GET /calendars/:userId/:key/:matchId/match.ics': [
    CALLERS,
    async (s) => pathFrom(s.teammate, `${await s.match()}/calendar`),
  ],
};
