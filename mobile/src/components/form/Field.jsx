import { StyleSheet, View } from 'react-native';
import { problemText } from '../../api/errors';
import { colors, radii, sizes, space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { useErrorRef } from '../RevealingScroll';
import { Text } from '../Text';

/**
 * A control's label above, and its error or hint below. `error` is a sentence or a problem.
 * `input` is the ref of what takes the focus when this is the form's first error.
 */
export function Field({ label, aside, hint, error, input, style, children }) {
  const view = useErrorRef(Boolean(error), input);
  return (
    <View ref={view} style={[styles.field, style]}>
      {label ? (
        <View style={styles.line}>
          <Text variant="label" color="secondary" style={styles.grow}>
            {label}
          </Text>
          {aside}
        </View>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.line}>
          <Icon name="alert-circle" size={sizes.icon.xs} color={colors.error} style={styles.mark} />
          <Text variant="label" color="error" style={styles.grow}>
            {error.code ? problemText(error) : error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined box that an input sits in. */
export function FieldBox({ icon, top, focused, invalid, style, children }) {
  return (
    <View
      style={[
        styles.box,
        top && styles.stacked,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {top || null}
      {icon && (
        <Icon name={icon} size={sizes.icon.sm} color={focused ? colors.accent : colors.muted} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  line: { flexDirection: 'row', gap: space.xs },
  grow: { flex: 1 },
  mark: { marginTop: space.xxs },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.page,
  },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
