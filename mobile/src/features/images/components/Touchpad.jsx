import { View } from 'react-native';
import { Gestures } from './Gestures';

/** A view that reports drags and pinches, as `Gestures` describes. */
export function Touchpad({ onDrag, onZoom, ...props }) {
  return (
    <View {...props}>
      <Gestures onDrag={onDrag} onZoom={onZoom} />
    </View>
  );
}
