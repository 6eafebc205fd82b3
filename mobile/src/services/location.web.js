import { readPosition } from './position';

export const currentLocation = (options) => readPosition(navigator.geolocation, options);
