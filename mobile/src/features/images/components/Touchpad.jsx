import { View } from 'react-native';

/** A view that gets every touch. A phone has no wheel, so `onWheelZoom` is never called. */
export function Touchpad({ onWheelZoom: _onWheelZoom, ...props }) {
  return <View {...props} />;
}
