import { REQUEST_TIMEOUT } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';

const PERMISSION_DENIED = 1;

/**
 * Asks a W3C-style geolocation for `{lat, lng, accuracy}`, the last in metres. Gives null if it is
 * refused or unknown. `precise` is for placing a pin; ranking by distance needs less.
 */
export const readPosition = (geolocation, { precise = false } = {}) =>
  new Promise((resolve) =>
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
      // GPS gives nothing indoors, or under Android's approximate permission. The network may.
      ({ code }) =>
        resolve(precise && code !== PERMISSION_DENIED ? readPosition(geolocation) : null),
      { enableHighAccuracy: precise, timeout: REQUEST_TIMEOUT, maximumAge: precise ? 0 : MINUTE },
    ),
  );
