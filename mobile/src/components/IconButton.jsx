import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../api/online';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Count } from './Count';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A round button. `accent` fills it yellow, and `write` disables it offline. */
export function IconButton({ icon, label, count, accent, write, disabled, style, ...props }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Tappable
      label={count ? t('common.counted', { label, number: count }) : label}
      disabled={Boolean(disabled || (write && !online))}
      style={[styles.disc, accent && styles.accent, style]}
      {...props}
    >
      <Icon name={icon} size={sizes.icon.md} color={accent ? colors.onAccent : colors.text} />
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
