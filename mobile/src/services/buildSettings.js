/* global process */

// Babel replaces both variables with the values in mobile/.env. See docs/phone.md.
export const SERVER_URL = process.env.SERVER_URL;
export const HAS_MAPS_KEY = process.env.HAS_MAPS_KEY === 'true';
