import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { lastPressed } from '../TapShield';

const moveReaderTo = (view) => view && AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/**
 * A plain view, never a Modal. iOS stops taking touches when a Modal closes under anything presented
 * from it, be that another Modal or the system's picker, and drops one that opens as another closes.
 */
export function LayerFrame({ label, onClose, onTop, children }) {
  const start = useRef(null);
  useLayoutEffect(() => void Keyboard.dismiss(), []);

  useEffect(() => {
    const opener = lastPressed();
    moveReaderTo(start.current);
    return () => void (opener?.isConnected && moveReaderTo(opener));
  }, []);

  const close = useEffectEvent(() => onClose?.());
  useEffect(() => {
    if (!onTop) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [onTop]);

  return (
    <View
      collapsable={false}
      aria-modal={onTop}
      aria-hidden={!onTop}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <View ref={start} accessible role="dialog" aria-label={label} style={styles.start} />
      {children}
    </View>
  );
}

// Where a screen reader starts. The frame itself cannot take focus without hiding its controls.
const styles = StyleSheet.create({
  start: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
});
