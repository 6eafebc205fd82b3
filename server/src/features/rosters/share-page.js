import { cleanUsername, isUsername } from '#rules/usernames.js';
import { PUBLIC } from '../../http/guards.js';
import { missingPage } from '../../http/missing-page.js';
import { holderOf } from '../users/usernames.js';
import { teamPage } from './share-markup.js';

/** What a shared link opens. Anyone may see it, so it holds nothing about the members. */
export function addSharePage(app, context) {
  const { db, t } = context;
  const options = { config: PUBLIC, schema: { summary: 'A team’s share page, as HTML' } };
  async function show(request, reply) {
    // Chat apps often take the sentence's full stop into the link.
    const username = cleanUsername(request.params.username).replace(/\W+$/, '');
    const holder = isUsername(username) && (await holderOf(db, username));
    const team =
      holder &&
      (await db('teams')
        .join('places', 'places.id', 'teams.cityId')
        .where('teams.id', holder.ownerId)
        .whereNull('hiddenAt')
        .first('teams.*', 'places.name as city'));
    reply.type('text/html; charset=utf-8');
    if (team && !team.archivedAt) return teamPage(context, team);
    reply.code(404);
    const title = t(team ? 'problems.team_archived' : 'problems.team_not_found');
    return missingPage(t, { title, hint: t('share.askAgain'), appPath: 'teams' });
  }
  app.get('/t/:username', options, show);
  // A link may also gain a slash, and anything after it.
  app.get('/t/:username/*', options, show);
}
