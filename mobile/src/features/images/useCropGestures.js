import { useRef } from 'react';
import { gripOf, gripped, zoomed } from './crop';

// A mouse wheel's notch is about 100, which zooms by a fifth.
const WHEEL_RATE = 0.002;

/** Props for the stage's top view: drag, pinch, and the wheel where there is one. */
export function useCropGestures({ frame, widest, onChange }) {
  const origin = useRef({ x: 0, y: 0 });
  const grip = useRef(null);

  function gripIn({ nativeEvent }) {
    const { x, y } = origin.current;
    const points = [...nativeEvent.touches].map((at) => ({ x: at.pageX - x, y: at.pageY - y }));
    return points.length > 0 ? gripOf(points, frame) : null;
  }

  // A finger that lands or lifts moves the middle, and must not move the photo.
  function regrip(event) {
    grip.current = gripIn(event);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      origin.current = { x: pageX - locationX, y: pageY - locationY };
      regrip(event);
    },
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const [from, to] = [grip.current, gripIn(event)];
      grip.current = to;
      if (from && to) onChange((crop) => gripped(crop, widest, from, to));
    },
    onWheel({ nativeEvent: { deltaY, offsetX, offsetY } }) {
      const focus = gripOf([{ x: offsetX, y: offsetY }], frame);
      onChange((crop) => zoomed(crop, widest, Math.exp(-deltaY * WHEEL_RATE), focus));
    },
  };
}
