import { DAILY_CAP_CODES } from '#rules/daily-caps.js';
import { describeProblem } from '#rules/i18n.js';
import { MAX_BODY_BYTES } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { isUnavailable } from '../db/database.js';
import { Refusal, refuse } from '../services/refusal.js';

// Every other problem is 422: a bad field, or a rule of state or time.
const CODES_BY_STATUS = {
  401: ['signed_out'],
  403: [
    'profile_required',
    'suspended',
    'blocked',
    'barred',
    'not_leader',
    'not_captain',
    'captain_must_undo',
    'captain_must_invite',
    'cannot_remove_captain',
    'not_in_squad',
    'answer_in_app',
    'link_not_for_player',
    'not_your_turn',
    'not_your_proposal',
    'not_your_move',
    'not_your_offer',
    'owners_only',
    'not_owner',
    'not_organiser',
    'organiser_decides',
    'not_your_booking',
    'not_your_team',
  ],
  404: [
    'not_found',
    'no_profile',
    'team_not_found',
    'username_is_player',
    'player_not_found',
    'username_is_team',
    'not_on_roster',
    'no_request',
  ],
  409: [
    'username_taken',
    'terms_changed',
    'move_changed',
    'time_changed',
    'request_withdrawn',
    'request_approved',
    'request_declined',
    'entry_not_requested',
    'already_member',
    'already_on_roster',
    'already_joined',
    'invitation_gone',
    'name_offered',
    'name_gone',
    'week_changed',
    'consequences_changed',
    'slot_taken',
    'booking_has_match',
    'plays_for_other_side',
    'not_stand_in',
    'post_closed',
    'already_in_match',
    'offer_accepted',
    'offer_declined',
    'offer_withdrawn',
    'offer_closed',
    'price_changed',
    'slot_changed',
    'slot_yours',
    'clashes_with_booking',
    'clashes_with_block',
    'slots_changed',
    'key_settled',
  ],
  413: ['body_too_large', 'image_too_large'],
  429: [
    ...DAILY_CAP_CODES,
    'rate_limited',
    'chat_unanswered',
    'chat_too_fast',
    'resend_too_soon',
    'too_many_codes',
    'too_many_tries',
    'network_busy',
    'sms_busy',
    'images_busy',
  ],
  500: ['server_error'],
  503: ['unavailable', 'overloaded', 'send_failed'],
};

const STATUS = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

export const statusOf = (code) => STATUS.get(code) ?? 422;

function asRefusal(error, { db, log }) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal(problem('body_too_large', { kilobytes: MAX_BODY_BYTES / 1024 }));
  }
  if ([403, 404, 414].includes(error.statusCode)) return new Refusal(problem('not_found'));
  if (error.statusCode < 500) return new Refusal(problem('bad_request'));
  log.error({ err: error }, 'A request failed');
  return new Refusal(problem(isUnavailable(db, error) ? 'unavailable' : 'server_error'));
}

/** Any error as the one shape that callers get, over HTTP and the socket alike. */
export function describeError(error, context) {
  const { problem: reason, fields } = asRefusal(error, context);
  const describe = (each) => describeProblem(context.t, each);
  return {
    ...reason,
    message: describe(reason),
    fields:
      fields &&
      Object.fromEntries(Object.entries(fields).map(([name, each]) => [name, describe(each)])),
  };
}

export const createErrorHandler = (context) => (error, request, reply) => {
  const body = describeError(error, context);
  if (body.params?.seconds) reply.header('retry-after', body.params.seconds);
  reply
    .code(statusOf(body.code))
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(body));
};

export const notFoundHandler = async () => refuse('not_found');
