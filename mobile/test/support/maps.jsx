import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { allows, askForLocation } from './device';

/** `loads` says whether the stub map does. `position` is the phone's `{lat, lng}`, or null if it has no fix. */
export const whereabouts = {};

export const resetWhereabouts = () =>
  Object.assign(whereabouts, { loads: true, position: null, prompts: 0 });

// Fire `press` on it with `{nativeEvent: {coordinate: {latitude, longitude}}}` to pick a point.
function StubMap({ ref, onMapLoaded, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  const load = useEffectEvent(() => whereabouts.loads && onMapLoaded());
  useEffect(() => void load(), []);
  return <View testID="map" {...props} />;
}

function Marker({ title, coordinate: { latitude, longitude }, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`Pin: ${title}`}
      aria-valuetext={`${latitude}, ${longitude}`}
      onPress={onPress}
    />
  );
}

export const maps = { __esModule: true, default: StubMap, Marker, PROVIDER_GOOGLE: 'google' };

const [DENIED, UNAVAILABLE] = [1, 2];
let configuration = {};

export const geolocation = {
  setRNConfiguration: (given) => (configuration = given),
  getCurrentPosition(found, failed, { enableHighAccuracy }) {
    const { position } = whereabouts;
    const approximate = allows.location === 'approximate';
    whereabouts.prompts += 1;
    if (!configuration.skipPermissionRequests) askForLocation();
    if (!allows.location) return failed({ code: DENIED });
    // Android's half picks GPS for high accuracy, and gives up if it may not use that.
    const noProvider = Platform.OS === 'android' && approximate && enableHighAccuracy;
    if (!position || noProvider) return failed({ code: UNAVAILABLE });
    const accuracy = approximate ? 2000 : 10;
    return found({ coords: { latitude: position.lat, longitude: position.lng, accuracy } });
  },
};
