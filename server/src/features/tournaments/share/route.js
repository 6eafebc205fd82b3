import { isDecided } from '#rules/fixtures.js';
import { isId } from '#rules/schemas/fields.js';
import { toWallClock } from '#rules/time.js';
import { PUBLIC } from '../../../http/guards.js';
import { sendPage } from '../../../http/page.js';
import { refuse } from '../../../services/refusal.js';
import { tournamentDetail } from '../queries.js';
import { tournamentPage } from './page.js';

const REFRESH_SECONDS = 60;

const isUnderWay = ({ status, cancelledAt, fixtures }) =>
  status === 'ongoing' && !cancelledAt && !fixtures.every(isDecided);

/** What a tournament's shared link opens, for anyone. */
export function addSharePage(app, context) {
  const { db, clock, config } = context;
  const options = { config: PUBLIC, schema: { summary: 'A tournament’s share page, as HTML' } };
  app.get('/c/:code', options, async (request, reply) => {
    // Chat apps often take the sentence's full stop into the link.
    const id = request.params.code.toLowerCase().replace(/\W+$/, '');
    if (!isId(id)) refuse('not_found');
    const today = toWallClock(clock.now(), config.timeZone).date;
    const tournament = await tournamentDetail(db, id, null, today);
    if (isUnderWay(tournament)) reply.header('refresh', REFRESH_SECONDS);
    return sendPage(reply, tournamentPage(context, tournament));
  });
}
