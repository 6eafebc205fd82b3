import { accountsIn, isSameName } from './names.js';
import { problem } from './problems.js';

/**
 * What each destructive step would do, as a short text. The app words its question from one of
 * these and sends it as `shown`, and the server works it out again under its locks.
 */
export const consequencesOf = {
  /** Names cannot keep a team going. */
  leaving: (members) => (accountsIn(members).length === 1 ? 'archived' : 'left'),
  /** Removing a member or changing their role. */
  managing: (member) => member.role,
  /** One who withdraws and asks again has made another request, with another note. */
  declining: (request) => request.requestedAt,
  /** How many namesakes it makes, which grows if another leader or a lost try has added them. */
  addingNames: (members, names) =>
    String(
      names.flatMap((name) => members.filter((each) => isSameName(name, each.displayName))).length,
    ),
  /** A request may have been approved meanwhile, or an invitation accepted. */
  endingEntry: (entry) => entry.status,
  /** A side may have been listed since the preview. */
  drawing: (sides) => String(sides.length),
  closing: (futureBookingCount) => String(futureBookingCount),
};

/** A caller that sends no `shown` accepts whatever follows. */
export const whyNotAsShown = (shown, actual) =>
  shown && shown !== actual ? problem('consequences_changed', { actual }) : null;
