import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

/**
 * Fills its parent, and reports `onDrag({x, y})` and `onZoom(factor, {x, y})` in its own points. It
 * has its own root, as nothing else in the app uses gesture-handler.
 */
export function Gestures({ onDrag, onZoom }) {
  // The crop is React state, so these run in JavaScript and not as worklets.
  const pan = usePanGesture({
    testID: 'pan',
    disableReanimated: true,
    minDistance: 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }),
  });
  const pinch = usePinchGesture({
    testID: 'pinch',
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => onZoom(scaleChange, { x: focalX, y: focalY }),
  });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={useSimultaneousGestures(pan, pinch)}>
        <View collapsable={false} style={styles.pad} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ pad: { flex: 1 } });
