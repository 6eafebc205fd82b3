import { describeProblem } from '#rules/i18n.js';
import { i18n } from '../i18n/i18n';

/** Every failed request. `status` is 0 when no reply came, and `code` is then timeout or network. */
export class ApiError extends Error {
  constructor({ status = 0, code, message = code, params, fields }) {
    super(message);
    Object.assign(this, { status, code, params, fields });
  }
}

export function toApiError({ response, code }) {
  if (!response) return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network' });
  // A proxy in front of the server answers with a page of its own.
  const reply = response.data?.code ? response.data : { code: 'unavailable' };
  return new ApiError({ ...reply, status: response.status });
}

export const isRetryable = (error) => !error.status || error.status >= 500;

/** The thing is not there, or not this user's to see, so a cached copy must not be shown. */
export const isGone = (error) => error?.status === 403 || error?.status === 404;

/** The sentence for a rule's `{code, params}`. */
export const problemText = (problem) => describeProblem(i18n.t, problem);

export function errorText(error) {
  if (!(error instanceof ApiError)) return i18n.t('common.failure.unexpected');
  // A newer server may know a code that this build does not.
  if (i18n.exists(`problems.${error.code}`)) return problemText(error);
  return error.status ? error.message : i18n.t(`common.failure.${error.code}`);
}
