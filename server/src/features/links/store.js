import { randomInt, randomUUID } from 'node:crypto';
import { answerLink } from '#rules/links.js';

// Letters and digits only, as chat apps read `_` as italics. Sixteen make 95 bits, and fit an SMS.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 16;
// Chat apps often take the sentence's full stop or bracket into the link.
const TOKEN = new RegExp(`^([${ALPHABET}]{${TOKEN_LENGTH}})\\W*$`);

const newToken = () =>
  Array.from({ length: TOKEN_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** The address of a team's link to a match or series. It is made once, and is the same until reset. */
export async function linkTo({ db, clock, config }, subject) {
  const { teamId, matchId, seriesId, userId } = subject;
  const key = { teamId, subjectKey: [matchId, seriesId, userId].join() };
  const make = () =>
    db('links')
      .insert({ ...subject, ...key, id: randomUUID(), token: newToken(), createdAt: clock.now() })
      // Changes nothing, and gives the token of whoever made it a moment ago.
      .onConflict(Object.keys(key))
      .merge(['subjectKey'])
      .returning('token');
  const { token } = (await db('links').where(key).first('token')) ?? (await make())[0];
  return answerLink(config.publicUrl, token);
}

/** The address that answers for one member of `teamId`, in one match, with no sign-in. */
export const personalLink = (context, { matchId, teamId, userId }) =>
  linkTo(context, { matchId, teamId, userId });

export async function findLink(db, typed) {
  const token = TOKEN.exec(typed)?.[1];
  return token && db('links').where({ token }).first();
}

/** Ends the links of a locked team, or only those of its `userId`. */
export const dropLinks = ({ db }, whose) => db('links').where(whose).delete();
