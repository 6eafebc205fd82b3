import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { REQUIRED, choice, id, text, unfiltered } from './fields.js';

export const REPORT_KINDS = ['user', 'team', 'message', 'ground', 'tournament'];

export const reportSchema = object({
  kind: choice(REPORT_KINDS).required(REQUIRED),
  id: id().required(REQUIRED),
  reason: unfiltered(text(MAX_LENGTH.description, { multiline: true })).required(REQUIRED),
});
