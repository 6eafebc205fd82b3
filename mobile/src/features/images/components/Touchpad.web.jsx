import { StyleSheet, View } from 'react-native';

// A mouse wheel's notch is about 100, which zooms by a fifth.
const WHEEL_RATE = 0.002;

/** A view that gets every touch, and reports the wheel as `onWheelZoom(factor, point)`. */
export function Touchpad({ onWheelZoom, style, ...props }) {
  const onWheel = ({ nativeEvent: { deltaY, offsetX, offsetY } }) =>
    onWheelZoom(Math.exp(-deltaY * WHEEL_RATE), { x: offsetX, y: offsetY });
  return <View onWheel={onWheel} style={[styles.pad, style]} {...props} />;
}

const styles = StyleSheet.create({
  // A browser would otherwise take a pinch for itself.
  pad: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
});
