import Geolocation from '@react-native-community/geolocation';
import { readPosition } from './position';

// Info.plist has to carry the "always" text too, and the library would otherwise ask for that.
Geolocation.setRNConfiguration({ skipPermissionRequests: false, authorizationLevel: 'whenInUse' });

/** `{lat, lng}`, or null if it is refused or unknown. It may prompt, so call it only on a tap. */
export const currentLocation = (options) => readPosition(Geolocation, options);
