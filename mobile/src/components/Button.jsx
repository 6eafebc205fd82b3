import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../api/online';
import { colors, radii, shadows, sizes, space, tones } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INK = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'text',
  danger: 'error',
  quiet: 'secondary',
};

/**
 * `variant` is primary, secondary, neutral, danger or quiet. `write` marks a button that changes
 * something on the server, which is disabled while offline. `compact` is for rows and cards.
 */
export function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  busy = false,
  write,
  compact,
  disabled,
  style,
  ...props
}) {
  const online = useOnline();
  const unavailable = Boolean(disabled || (write && !online));
  const ink = INK[variant];
  const glows = variant === 'primary' && !compact && !unavailable;
  return (
    <Tappable
      label={label}
      disabled={unavailable || busy}
      dimmed={unavailable}
      aria-busy={busy}
      style={[
        styles.base,
        styles[variant],
        compact && styles.compact,
        glows && shadows.glow,
        style,
      ]}
      {...props}
    >
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[ink]}
          style={icon ? styles.inIconsPlace : StyleSheet.absoluteFill}
        />
      )}
      {!busy && icon && <Icon name={icon} size={sizes.icon.sm} color={colors[ink]} />}
      <Text
        variant="strong"
        color={ink}
        center
        style={[styles.title, busy && !icon && styles.covered]}
      >
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    borderWidth: sizes.hairline,
    borderColor: colors.clear,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md, borderRadius: radii.field },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint, borderColor: colors.accentLine },
  neutral: { backgroundColor: tones.neutral.tint, borderColor: colors.fieldLine },
  danger: { backgroundColor: tones.error.tint, borderColor: tones.error.tint },
  quiet: { backgroundColor: colors.clear },
  title: { flexShrink: 1, minWidth: 0 },
  // The spinner takes no room of its own, so nothing moves or wraps under the finger.
  inIconsPlace: { width: sizes.icon.sm, height: sizes.icon.sm },
  covered: { opacity: 0 },
});
