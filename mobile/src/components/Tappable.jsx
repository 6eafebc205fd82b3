import { Pressable, StyleSheet } from 'react-native';
import { opacity, sizes } from '../theme/tokens';
import { spaceKey } from './spaceKey';
import { notePress } from './TapShield';

/** The base of every control. Give a `label` unless the text inside already names it. */
export function Tappable({ role = 'button', label, disabled, dimmed = disabled, style, ...props }) {
  function press(event) {
    notePress(event);
    props.onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        dimmed && styles.dimmed,
      ]}
      {...spaceKey(role)}
      {...props}
      onPress={press}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: opacity.pressed },
  dimmed: { opacity: opacity.disabled },
});
