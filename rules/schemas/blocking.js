import { id } from './fields.js';
import { pageQuery } from './lists.js';

export const blockedListQuery = pageQuery.shape({ userId: id() });
