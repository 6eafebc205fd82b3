import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { MAX_INTEGER, REQUIRED, id, text, unfiltered, whole } from './fields.js';
import { pageQuery } from './lists.js';

export const conversationSchema = object({ conversationId: id().required(REQUIRED) });

/** A resend with the same `clientId` is the same message. */
export const messageSchema = conversationSchema.shape({
  text: text(MAX_LENGTH.message, { multiline: true }).required(REQUIRED),
  clientId: unfiltered(text(MAX_LENGTH.note)),
});

export const messageListQuery = pageQuery.shape({ after: whole(0, MAX_INTEGER) });

export const readUpToSchema = object({ seq: whole(0, MAX_INTEGER).required(REQUIRED) });

export const conversationListQuery = pageQuery.shape({ teamId: id(), otherTeamId: id() });
