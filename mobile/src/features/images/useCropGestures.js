import { useRef } from 'react';
import { gripOf, gripped, zoomed } from './crop';

/** Props for the stage's `Touchpad`: drag, pinch, and the wheel where there is one. */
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
    onWheelZoom(factor, point) {
      onChange((crop) => zoomed(crop, widest, factor, gripOf([point], frame)));
    },
  };
}
