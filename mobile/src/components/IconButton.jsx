import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../api/online';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Count } from './Count';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/**
 * A round button. `accent` fills it yellow, and `write` disables it offline. `picture` is a node
 * that takes the icon's place.
 */
export function IconButton({
  icon,
  picture,
  label,
  count,
  accent,
  busy = false,
  write,
  disabled,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const online = useOnline();
  const unavailable = Boolean(disabled || (write && !online));
  const ink = accent ? colors.onAccent : colors.text;
  return (
    <Tappable
      label={count ? t('common.counted', { label, number: count }) : label}
      disabled={unavailable || busy}
      dimmed={unavailable}
      aria-busy={busy}
      style={[styles.disc, accent && styles.accent, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        (picture ?? <Icon name={icon} size={sizes.icon.md} color={ink} />)
      )}
      <Count value={count} style={styles.count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  accent: { backgroundColor: colors.accent },
  count: { position: 'absolute', top: -space.xxs, right: -space.xxs },
});
