import { wholeList } from '../../db/paging.js';
import { gzipReply } from '../../http/gzip.js';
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
import { otherNameOf } from './nepal.js';
import { allPlaces } from './store.js';

const placeShape = shape({
  id: integer,
  name: string,
  alsoCalled: string,
  level: string,
  parentId: maybeInteger,
  lat: nullable(number),
  lng: nullable(number),
});

export function placeRoutes(app, { db, config }) {
  const withOtherName = (place) => ({
    ...place,
    alsoCalled: config.country === 'NP' ? otherNameOf(place) : undefined,
  });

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
    async () => wholeList((await allPlaces(db)).map(withOtherName)),
  );
}
