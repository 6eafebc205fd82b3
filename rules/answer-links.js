import { isName } from './names.js';
import { problem } from './problems.js';
import { DAY, plus } from './time.js';

// A side's link is for its group chat, and a personal one, which has a `userId`, is for a mail.

/** A chat keeps a link for good, so the names behind it go this long after kick-off. */
export const NAMES_SHOWN_FOR = DAY;

export const showsNames = (match, now) => now < plus(match.startAt, NAMES_SHOWN_FOR);

/** Anyone in a chat can open a side's link, so it never speaks for someone who can sign in. */
export function whyNotAnswerFor(link, member) {
  if (!member) return problem('link_not_for_player');
  if (link.userId) return link.userId === member.userId ? null : problem('link_not_for_player');
  return isName(member) ? null : problem('answer_in_app');
}
