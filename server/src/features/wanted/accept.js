import { clashes } from '#rules/ready.js';
import { whyOfferEnded } from '#rules/wanted.js';
import { enforce, found } from '../../services/refusal.js';
import { lockIfAccount } from '../access/accounts.js';
import { requireLeader } from '../access/members.js';
import { seatStandIn } from '../matches/stand-ins.js';
import { acceptOpponent } from './accept-opponent.js';
import { flagOf, isOpen, posts, stands } from './open.js';
import { endOffer, lockOffer, offerRows, tellSenders, updatePost } from './store.js';

/** By the post's kind. Each is given what `lockOffer` gives, puts the sender in and tells them. */
const BRING_IN = {
  opponent: acceptOpponent,
  players: (work, locked) => seatStandIn(work, locked, locked.offer.userId),
};

/** Whoever offers to several for one evening wants one match. The sender's lock lets only one accept them. */
async function withdrawClashing(work, accepted) {
  const { db, now } = work;
  const { teamId, userId } = accepted;
  const waiting = await offerRows(db)
    .where({ 'offers.teamId': teamId, ...(!teamId && { 'offers.userId': userId }) })
    .where(stands(db, now));
  for (const offer of waiting.filter((other) => clashes(accepted, other))) {
    await endOffer(work, offer, 'withdrawn');
    await tellSenders(work, offer, 'offer_clashed');
  }
}

/** The team's lock puts accepts in a line, and each finds the places that the last one left. */
export async function acceptOffer(work, matchId, offerId) {
  const { db } = work;
  const sent = found(await db('offers').where({ id: offerId }).first('userId'));
  // A deletion or suspension then comes either before, and ends the offer, or after, and finds the seat.
  await lockIfAccount(work, sent.userId);
  const locked = await lockOffer(work, matchId, offerId);
  const { offer, team } = locked;
  requireLeader(team, work.userId);
  if (offer.status === 'accepted') return;
  enforce(whyOfferEnded(offer));
  await endOffer(work, offer, 'accepted');
  await BRING_IN[offer.kind](work, locked);
  await withdrawClashing(work, offer);

  const post = await posts(db)
    .where('post.id', offer.postId)
    .first('post.*', { isOpen: flagOf(db, isOpen(db, work.now)) });
  await updatePost(work, post, { places: post.isOpen ? post.places - 1 : 0 });
}
