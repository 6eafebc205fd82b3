import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

// Gesture-handler stays out of the first load. If it cannot be fetched, the buttons still crop.
const Gestures = lazy(() =>
  import('./Gestures').then(
    (loaded) => ({ default: loaded.Gestures }),
    () => ({ default: () => null }),
  ),
);

// A mouse wheel's notch is about 100, which zooms by a fifth.
const WHEEL_RATE = 0.002;

/** As on the phone, and the wheel zooms too. */
export function Touchpad({ onDrag, onZoom, style, ...props }) {
  const onWheel = ({ nativeEvent: { deltaY, offsetX, offsetY } }) =>
    onZoom(Math.exp(-deltaY * WHEEL_RATE), { x: offsetX, y: offsetY });
  return (
    <View onWheel={onWheel} style={[styles.pad, style]} {...props}>
      <Suspense>
        <Gestures onDrag={onDrag} onZoom={onZoom} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a pinch for itself.
  pad: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
});
