import { notices } from './en/notices.js';
import { problems } from './en/problems.js';
import { terms } from './en/terms.js';

/** Text that both the server and the app show. */
export const en = { notices, problems, terms };
