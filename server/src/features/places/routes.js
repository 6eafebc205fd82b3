import { wholeList } from '../../db/paging.js';
import { gzipReply } from '../../http/gzip.js';
import { PUBLIC } from '../../http/guards.js';
import {
  boolean,
  integer,
  listOf,
  maybeInteger,
  nullable,
  number,
  shape,
  string,
} from '../../http/shapes.js';
import { isMajorCity, otherNameOf } from './nepal.js';
import { allPlaces } from './store.js';

const placeShape = shape({
  id: integer,
  name: string,
  alsoCalled: string,
  major: boolean,
  level: string,
  parentId: maybeInteger,
  lat: nullable(number),
  lng: nullable(number),
});

/** Adds what is known of a few of Nepal's places, and nothing to the rest. */
function withNepalsFacts(places) {
  const names = new Map(places.map(({ id, name }) => [id, name]));
  return places.map((place) => ({
    ...place,
    alsoCalled: otherNameOf(place),
    major: isMajorCity(place.name, names.get(place.parentId)) || undefined,
  }));
}

export function placeRoutes(app, { db, config }) {
  app.get(
    '/places',
    {
      config: PUBLIC,
      onSend: gzipReply,
      schema: {
        summary: 'Every province, district and city',
        response: { 200: listOf(placeShape) },
      },
    },
    async () => {
      const places = await allPlaces(db);
      return wholeList(config.country === 'NP' ? withNepalsFacts(places) : places);
    },
  );
}
