import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { text } from './fields.js';

/** The query of a destructive step: what the user was told that it would do. */
export const shownQuery = object({ shown: text(MAX_LENGTH.name) });
