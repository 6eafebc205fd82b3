import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
};

/** True over a page's content, whose words would show through a tint. */
export const Floating = createContext(false);

/** A message in the flow of a screen. `action` holds the props of a `Button`. */
export function Callout({ tone = 'info', icon = ICONS[tone], title, message, action }) {
  const { ink, tint } = tones[tone];
  const isFloating = useContext(Floating);
  const callout = (
    <View style={[styles.callout, { backgroundColor: tint }]}>
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.message}>
        <Icon name={icon} size={sizes.icon.md} color={colors[ink]} />
        <View style={styles.words}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text>{message}</Text> : null}
        </View>
      </View>
      {action && <Button compact variant="secondary" {...action} />}
    </View>
  );
  return isFloating ? <View style={styles.backing}>{callout}</View> : callout;
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.field, backgroundColor: colors.page },
  callout: { gap: space.md, padding: space.md, borderRadius: radii.field },
  message: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: space.xxs, justifyContent: 'center' },
});
