import { object } from 'yup';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '../limits.js';
import { REQUIRED, text, unfiltered } from './fields.js';

const part = () => unfiltered(text(MAX_IDEMPOTENCY_KEY_LENGTH)).required(REQUIRED);

/** The path that a request went to, and the `Idempotency-Key` that it carried. */
export const settleSchema = object({ path: part(), key: part() });
