import { StyleSheet, Text as NativeText } from 'react-native';
import { withSingleBlankLines } from '#rules/text.js';
import { colors, type } from '../theme/tokens';

/**
 * `variant` names a `type` token and `color` a `colors` token. `level` makes it a heading.
 * A run of blank lines is drawn as one, since text that is already stored may hold hundreds.
 */
export function Text({
  variant = 'body',
  color = 'text',
  center,
  level,
  style,
  children,
  ...props
}) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.text, faces[variant], inks[color], center && styles.center, style]}
      {...props}
    >
      {typeof children === 'string' ? withSingleBlankLines(children) : children}
    </NativeText>
  );
}

// A browser gets these as classes. A plain object it would have to set on each element, rule by rule.
const faces = StyleSheet.create(type);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  // A browser would otherwise make the text as wide as its longest word, whatever holds it.
  text: { minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
