import { cleanUsername, isUsername } from '#rules/usernames.js';
import { PUBLIC } from '../../http/guards.js';
import { holderOf } from '../users/usernames.js';
import { missingPage, teamPage } from './share-markup.js';

/** What a shared link opens. Anyone may see it, so it holds nothing about the members. */
export function addSharePage(app, context) {
  const { db } = context;
  const options = { config: PUBLIC, schema: { summary: 'A team’s share page, as HTML' } };
  app.get('/t/:username', options, async (request, reply) => {
    // Chat apps often take the sentence's full stop into the link.
    const username = cleanUsername(request.params.username).replace(/\W+$/, '');
    const holder = isUsername(username) && (await holderOf(db, username));
    const team =
      holder &&
      (await db('teams')
        .join('places', 'places.id', 'teams.cityId')
        .where('teams.id', holder.ownerId)
        .first('teams.*', 'places.name as city'));
    reply.type('text/html; charset=utf-8');
    if (team && !team.archivedAt) return teamPage(context, team);
    reply.code(404);
    return missingPage(context, team ? 'team_archived' : 'team_not_found');
  });
}
