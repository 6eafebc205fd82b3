import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { SECOND } from '#rules/time.js';
import { HAS_MAPS_KEY } from '../services/buildSettings';
import { colors, radii } from '../theme/tokens';

/** Android crashes if a map mounts with no key, so offer one only when this is true. */
export const MAP_AVAILABLE = HAS_MAPS_KEY;
export const MAP_LOAD_LIMIT = 10 * SECOND;

const CLOSEST_DEGREES = 0.02;
const MARGIN = 1.4;

function regionAround(points) {
  if (points.length === 0) return undefined;
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = ['lat', 'lng'].map((axis) => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max((most - least) * MARGIN, CLOSEST_DEGREES)];
  });
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/**
 * Google's map, framing `pins` (`{id, lat, lng, title}`), or `centre` while there are none.
 * - `onPressPin(id)` hears a tap on a pin, and `chosenId` marks one.
 * - `onPick({lat, lng})` makes a tap anywhere choose that point.
 * - `onFail()` is called if the map has not loaded in time, which is all that a bad key or a dead
 *   network shows.
 */
export const PinMap = (props) => (MAP_AVAILABLE ? <GoogleMap {...props} /> : null);

function GoogleMap({ label, pins, centre, chosenId, onPressPin, onPick, onFail, style }) {
  const map = useRef(null);
  const picked = useRef(false);
  const [loaded, setLoaded] = useState(false);
  const region = regionAround(pins.length === 0 && centre?.lat != null ? [centre] : pins);

  const fail = useEffectEvent(() => onFail());
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => fail(), MAP_LOAD_LIMIT);
    return () => clearTimeout(timer);
  }, [loaded]);

  // A point that was just tapped is already in view, and the map must not move under the finger.
  const frame = useEffectEvent(() => {
    if (region && !picked.current) map.current.animateToRegion(region);
    picked.current = false;
  });
  const framing = JSON.stringify(region);
  useEffect(() => {
    if (loaded) frame();
  }, [loaded, framing]);

  function pick({ nativeEvent: { coordinate } }) {
    picked.current = true;
    onPick({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[styles.frame, style]}>
      <MapView
        ref={map}
        aria-label={label}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        initialRegion={region}
        onMapLoaded={() => setLoaded(true)}
        onPress={onPick && pick}
        onPoiClick={onPick && pick}
        style={StyleSheet.absoluteFill}
      >
        {pins.map(({ id, lat, lng, title }) => (
          <Marker
            key={id}
            title={title}
            coordinate={{ latitude: lat, longitude: lng }}
            pinColor={id === chosenId ? colors.error : colors.accent}
            onPress={() => onPressPin?.(id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
});
