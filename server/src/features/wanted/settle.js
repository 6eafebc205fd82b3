import { isOpen, offers, posts, stands } from './open.js';
import { closeOffer, offerChanged, tellSenders, updatePost, waitingOffersTo } from './store.js';

const lapsedPosts = (db, now) => posts(db).where('post.places', '>', 0).whereNot(isOpen(db, now));

const hasMoved = (query) =>
  query.whereRaw(`offers."knownStartAt" <> matches."startAt"
    or offers."knownGroundId" is distinct from matches."groundId"`);

async function settlePost(work, post) {
  await work.lock({ teams: [post.teamId] });
  const { db, now } = work;
  if (await lapsedPosts(db, now).where('post.id', post.id).first('post.id')) {
    return updatePost(work, post, { places: 0 });
  }
  for (const offer of await waitingOffersTo(work, post.id).whereNot(stands(db, now))) {
    await closeOffer(work, offer);
  }
  for (const offer of await waitingOffersTo(work, post.id).where(hasMoved)) {
    await db('offers')
      .where({ id: offer.id })
      .update({ knownStartAt: offer.startAt, knownGroundId: offer.groundId });
    await tellSenders(work, offer, 'offer_match_moved');
    await offerChanged(work, offer);
  }
}

/**
 * The job that tells those who wait that their offer has lapsed, or that its match has moved. Any
 * number of servers may run it at once, since each post is read again under its team's lock.
 */
export async function settleWanted({ db, clock, transact, rest }) {
  const now = clock.now();
  const columns = ['post.id', 'post.matchId', 'post.teamId'];
  const withNews = offers(db)
    .where('offers.status', 'waiting')
    .where((either) => either.whereNot(stands(db, now)).orWhere(hasMoved))
    .select(columns);
  for (const post of await lapsedPosts(db, now).select(columns).union(withNews)) {
    await transact(null, (work) => settlePost(work, post));
    await rest();
  }
}
