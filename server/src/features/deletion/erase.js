import { searchKeyOf } from '#rules/text.js';
import { revised } from '../access/matches.js';
import { announceRewritten } from '../chat/actions.js';
import { replaceImage } from '../images/store.js';

const NO_PLACE = { locationText: null, placeBy: null };
const NO_PROFILE = {
  ...{ username: null, displayName: null, nameKey: null, avatarUrl: null, sports: '', skill: null },
  ...{ provinceId: null, districtId: null, cityId: null },
};

// A ground must have a pin. A tenth of a degree, some 11 km, says no more than its city does.
const blur = (degrees) => Math.round(degrees * 10) / 10;

async function eraseFromGrounds(work, ownerId) {
  const { db } = work;
  const grounds = await db('grounds').where({ ownerId });
  if (grounds.length === 0) return;
  for (const url of grounds.flatMap(({ photos }) => JSON.parse(photos))) {
    await replaceImage(work, url, null);
  }
  const ids = grounds.map(({ id }) => id);
  await db('bookings')
    .whereIn('groundId', ids)
    .where({ status: 'cancelled_by_owner' })
    .update({ cancelReason: null });
  await db('bookings')
    .whereIn('groundId', ids)
    .whereNotNull('customerKey')
    .update({ customerName: null, customerPhone: null, customerKey: null });
  await db('slot_blocks').whereIn('groundId', ids).delete();
  for (const { id, name, lat, lng } of grounds) {
    const nowhere = { address: '', searchKey: searchKeyOf(name), lat: blur(lat), lng: blur(lng) };
    await db('grounds')
      .where({ id })
      .update({ ...nowhere, photos: '[]', phone: null });
  }
}

/** The teams that were archived as this person left them, today or earlier. */
async function eraseFromClosedTeams(work, userId) {
  const { db } = work;
  const teams = await db('memberships')
    .join('teams', 'teams.id', 'teamId')
    .where({ userId, endReason: 'left', endedAt: db.ref('archivedAt') })
    .select('id', 'logoUrl', 'bannerUrl');
  for (const { id, logoUrl, bannerUrl } of teams) {
    for (const url of [logoUrl, bannerUrl]) await replaceImage(work, url, null);
    await db('teams').where({ id }).update({ description: '', logoUrl: null, bannerUrl: null });
  }
}

/**
 * Erases all that a person wrote or that says who they are. Ids, ratings and results stay. This is
 * the one place that writes other features' tables, so that the whole list can be read at once.
 */
export async function erase(work, id) {
  const { db } = work;
  const user = await db('users').where({ id }).first();
  await replaceImage(work, user?.avatarUrl, null);
  await eraseFromGrounds(work, id);
  await eraseFromClosedTeams(work, id);
  work.erases = true;

  const steps = [
    db('accounts').where({ id }).update({ contact: null, channel: null, personKey: null }),
    db('users')
      .where({ id })
      .update({ ...NO_PROFILE, deletedAt: work.now }),
    db('usernames').where({ ownerId: id }).delete(),
    db('idempotency_keys').where({ userId: id }).delete(),
    db('notices').where({ userId: id }).delete(),
    db('links').where({ userId: id }).delete(),
    db('user_blocks').where({ blockerId: id }).orWhere({ blockedId: id }).delete(),
    db('invitations').where({ userId: id }).delete(),
    db('barred_players').where({ ownerId: id }).orWhere({ userId: id }).delete(),
    db('conversation_reads').where({ userId: id }).delete(),
    db('messages').where({ senderId: id }).update({ text: null, clientId: null }),
    db('reports').where({ authorId: id }).update({ text: null }),
    db('reports').where({ reporterId: id }).update({ text: null, reason: null }),
    db('availability').where({ userId: id }).update({ note: null }),
    db('challenges').where({ noteBy: id }).update({ note: null }),
    db('matches').where({ noteBy: id }).update({ note: null }),
    ...['challenges', 'matches'].map((table) =>
      db(table).where({ formatBy: id }).update({ format: null }),
    ),
    ...['challenges', 'series'].map((table) => db(table).where({ placeBy: id }).update(NO_PLACE)),
    db('matches').where({ placeBy: id }).update(revised(db, NO_PLACE)),
    db('matches').where({ movePlaceBy: id }).update({ moveLocationText: null }),
    db('wanted_posts').where({ noteBy: id }).update({ note: null }),
    db('offers').where({ userId: id }).update({ note: null }),
    db('squads').where({ messageBy: id }).update({ message: null }),
    db('series').where({ messageBy: id }).update({ message: null }),
    db('result_reports').where({ userId: id }).update({ reason: null }),
    db('matches').where({ cancelledBy: id }).update({ cancelReason: null }),
    db('bookings')
      .where({ userId: id })
      .whereNotNull('cancelReason')
      .update({ cancelReason: null }),
    // These are where an organiser writes how to reach them.
    db('tournaments')
      .where({ organiserId: id })
      .update({ description: '', entryInfo: '', locationText: null, cancelReason: null }),
  ];
  for (const step of steps) await step;
  await announceRewritten(work, { senderId: id });
}
