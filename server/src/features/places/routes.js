import { wholeList } from '../../db/paging.js';
import { prepared } from '../../db/prepared.js';
import { PUBLIC } from '../../http/guards.js';
import {
  integer,
  listOf,
  maybeInteger,
  nullable,
  number,
  shape,
  string,
} from '../../http/shapes.js';

const placeShape = shape({
  id: integer,
  name: string,
  level: string,
  parentId: maybeInteger,
  lat: nullable(number),
  lng: nullable(number),
});

const allPlaces = prepared((db) => db('places').orderBy('id'));

export function placeRoutes(app, { db }) {
  app.get(
    '/places',
    {
      config: PUBLIC,
      schema: {
        summary: 'Every province, district and city',
        response: { 200: listOf(placeShape) },
      },
    },
    async () => wholeList(await allPlaces(db)),
  );
}
