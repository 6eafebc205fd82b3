import { pageOf } from '../../db/paging.js';

/** Latest first. With `userId`, just that person, if they are blocked. */
export function listBlocked(db, blockerId, { userId, ...page }) {
  const query = db('user_blocks')
    .join('users', 'users.id', 'blockedId')
    .where({ blockerId, deletedAt: null })
    .select('user_blocks.*', 'users.id as userId', 'username', 'displayName', 'avatarUrl');
  if (userId) query.where({ blockedId: userId });
  return pageOf(query, page, { 'user_blocks.createdAt': 'instant', blockedId: 'id' });
}
