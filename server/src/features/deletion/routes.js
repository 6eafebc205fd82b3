import { shownQuery } from '#rules/schemas/consequences.js';
import { BEFORE_PROFILE } from '../../http/guards.js';
import {
  arrayOf,
  extend,
  integer,
  maybeString,
  noContent,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { deleteAccount, previewDeletion } from './delete-account.js';

const namedShape = shape({ id: string, name: string });
const previewShape = shape({
  // `outcome` is left, handed_over or archived.
  teams: arrayOf(
    extend(badgeShape, { outcome: string, nameCount: integer, heirName: maybeString }),
  ),
  bookingCount: integer,
  grounds: arrayOf(namedShape),
  groundBookingCount: integer,
  // Those that would be called off.
  tournaments: arrayOf(namedShape),
  // The places that the user typed for upcoming matches, and how many matches have one.
  places: arrayOf(string),
  placeCount: integer,
  // To send back as `shown`.
  consequences: string,
});

export function deletionRoutes(app, { db, clock, config }) {
  app.get(
    '/me/deletion',
    { schema: { summary: 'What deleting my account would do', response: { 200: previewShape } } },
    (request) => previewDeletion(db, request.userId, clock.now(), config.timeZone),
  );

  app.delete(
    '/me',
    {
      config: BEFORE_PROFILE,
      schema: { summary: 'Delete my account', querystring: shownQuery, response: noContent },
    },
    async (request, reply) => {
      await request.transact((work) => deleteAccount(work, request.query.shown, config.timeZone));
      reply.code(204);
    },
  );
}
