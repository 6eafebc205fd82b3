import { startMailServer } from './gateways.js';
import { serverForTest } from './suite.js';

export const linksIn = (text) => text.match(/https?:\/\/[^\s"<>]+/g) ?? [];

/** A server with a mail server, and a team of a `captain` and a `player`. */
export async function mailingScene(t, teamFields) {
  const mail = await startMailServer();
  t.after(mail.close);
  const app = await serverForTest(t, mail.env);
  const team = await app.team({ size: 2, ...teamFields });
  const [captain, player] = team.people;
  const mailsTo = ({ contact }) => mail.received.filter(({ to }) => to[0] === contact);
  return { app, mail, team, captain, player, mailsTo };
}
