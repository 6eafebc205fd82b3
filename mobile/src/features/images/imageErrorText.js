import { errorText } from '../../api/errors';
import { i18n } from '../../i18n/i18n';

/** The sentence for a failure on the device, or else for the request's. */
export function imageErrorText(error) {
  const key = `images.failure.${error.code}`;
  return i18n.exists(key) ? i18n.t(key) : errorText(error);
}
