import { newKey } from '../../api/write';

// An upload goes by its route's URL. A gallery takes many at one URL, so each adds `#key`. The key
// is also its Idempotency-Key, so that a retry, even after a restart, adds no second copy.

export const newAddressIn = (url, key = newKey()) => `${url}#${key}`;

export function splitAddress(address) {
  const [url, key] = address.split('#');
  return { url, key };
}
