import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { readPosition } from './position';

async function androidAllows() {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const answers = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return Object.values(answers).includes(RESULTS.GRANTED);
}

/** As `readPosition`, from the phone. It may prompt, so call it only on a tap. */
export async function currentLocation(options) {
  // On Android the library would prompt at each reading, so twice for one who allows "approximate".
  const asksFirst = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: asksFirst,
    // Info.plist has to carry the "always" text too, and the library would otherwise ask for that.
    authorizationLevel: 'whenInUse',
  });
  if (asksFirst && !(await androidAllows())) return null;
  return readPosition(Geolocation, options);
}
