import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/tokens';
import { DOUBLE_TAP } from './useTapGuard';

// What a press opens may first wait for the server's answer.
const OPENS_WITHIN = 1000;

let lastPress = null;
let lastControl = null;

/** The control that was pressed last, to which a screen reader returns when a layer closes. */
export const lastPressed = () => lastControl;

/** A press from a keyboard or a screen reader has no place, and needs no shield. */
export function notePress(event) {
  const y = event?.nativeEvent?.pageY;
  lastControl = event?.currentTarget;
  lastPress = y ? { y, at: Date.now() } : null;
}

const fingerY = () => (Date.now() - lastPress?.at < OPENS_WITHIN ? lastPress.y : null);

/**
 * Goes last in a layer. For a moment it covers the strip where the finger that opened the layer is,
 * so that the second half of a double tap answers nothing unseen. The rest works at once.
 */
export function TapShield() {
  const [y, setY] = useState(fingerY);
  // Each tap caught starts the moment again, so the shield never lifts under a finger.
  const [caught, setCaught] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setY(null), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [caught]);
  if (y === null) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setCaught(caught + 1)}
      style={[styles.strip, { top: y - sizes.target }]}
    />
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, right: 0, height: 2 * sizes.target },
});
