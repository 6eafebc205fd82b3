import { SERVER_URL } from '../services/buildSettings';

/** The address of an image that the server named by its path. Lists ask for the `small` version. */
export const imageUri = (path, { small } = {}) =>
  `${SERVER_URL}${path}${small ? '?size=small' : ''}`;
