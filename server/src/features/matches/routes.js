import {
  availabilitySchema,
  cancelMatchSchema,
  resultSchema,
  sideSchema,
} from '#rules/schemas/matches.js';
import { answer } from './availability.js';
import { matchDetail } from './detail.js';
import { cancelMatch, enterResult } from './lifecycle.js';
import { setReady } from './ready.js';
import { remind } from './reminders.js';
import { matchShape } from './shapes.js';

export function matchRoutes(app, { db }) {
  const response = { 200: matchShape };
  const view = (request) => matchDetail(db, request.params.id, request.userId);

  /** Every write to a match answers with the match as it now stands. */
  const write = (method, path, schema, action, transact = 'transact') =>
    app.route({
      method,
      url: `/matches/:id/${path}`,
      schema: { ...schema, response },
      handler: async (request) => {
        const input = schema.body ? request.body : request.query;
        await request[transact]((work) => action(work, request.params.id, input));
        return view(request);
      },
    });

  app.get('/matches/:id', { schema: { summary: 'A match', response } }, view);

  write('PUT', 'availability', { summary: 'Say if I can play', body: availabilitySchema }, answer);
  write('POST', 'ready', { summary: 'Mark my team ready', body: sideSchema }, (work, id, side) =>
    setReady(work, id, { ...side, ready: true }),
  );
  write(
    'DELETE',
    'ready',
    { summary: 'Take ready back', querystring: sideSchema },
    (work, id, side) => setReady(work, id, { ...side, ready: false }),
  );
  write(
    'POST',
    'remind',
    { summary: 'Remind Maybe and No reply', body: sideSchema },
    remind,
    'transactOnce',
  );
  write(
    'POST',
    'result',
    { summary: 'Enter or correct the score', body: resultSchema },
    enterResult,
  );
  write(
    'POST',
    'cancel',
    { summary: 'Cancel a match', body: cancelMatchSchema },
    cancelMatch,
    'transactOnce',
  );
}
