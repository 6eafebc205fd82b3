export const SERVER_URL = window.location.origin;
export const HAS_MAPS_KEY = false;
