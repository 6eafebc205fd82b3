import { REQUEST_TIMEOUT } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';

/** Asks a W3C-style geolocation. `precise` is for placing a pin; ranking by distance needs less. */
export const readPosition = (geolocation, { precise = false } = {}) =>
  new Promise((resolve) =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { enableHighAccuracy: precise, timeout: REQUEST_TIMEOUT, maximumAge: precise ? 0 : MINUTE },
    ),
  );
