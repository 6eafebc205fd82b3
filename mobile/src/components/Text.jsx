import { Text as NativeText } from 'react-native';
import { colors, type } from '../theme/tokens';

/** `variant` names a `type` token and `color` a `colors` token. `level` makes it a heading. */
export function Text({ variant = 'body', color = 'text', center, level, style, ...props }) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[type[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
