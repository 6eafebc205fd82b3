import { Children } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { contained, withSingleBlankLines } from '#rules/text.js';
import { colors, type } from '../theme/tokens';

// Text that was stored before the input rules may hold hundreds of blank lines, or of marks.
const tidy = (child) =>
  typeof child === 'string' ? withSingleBlankLines(contained(child)) : child;

/** `variant` names a `type` token and `color` a `colors` token. `level` makes it a heading. */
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
      {Array.isArray(children) ? Children.map(children, tidy) : tidy(children)}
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
