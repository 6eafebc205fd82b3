import { problem } from './problems.js';

export const whyNotBlock = (userId, otherId) =>
  userId === otherId ? problem('cannot_block_self') : null;
