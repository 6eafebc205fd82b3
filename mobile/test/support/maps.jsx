import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** `loads` says whether the stub map does. `position` is the phone's `{lat, lng}`, or null to refuse. */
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

export const geolocation = {
  setRNConfiguration() {},
  getCurrentPosition(found, refused) {
    const { position } = whereabouts;
    whereabouts.prompts += 1;
    if (position) found({ coords: { latitude: position.lat, longitude: position.lng } });
    else refused({ code: 1 });
  },
};
