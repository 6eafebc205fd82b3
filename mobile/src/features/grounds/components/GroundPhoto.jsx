import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colors, radii, sizes } from '../../../theme/tokens';
import { imageUri } from '../../../utils/imageUri';
import { SPORT_ICONS } from '../../../utils/options';

/**
 * A square thumbnail, or with `large` whatever size `style` gives. The sport's icon shows until the
 * photo covers it. It is decoration: put the ground's name beside it.
 */
export function GroundPhoto({ url, sport, large, style }) {
  const icon = SPORT_ICONS[sport] ?? 'stadium-variant';
  return (
    <View aria-hidden style={[styles.frame, !large && styles.thumbnail, style]}>
      <Icon name={icon} size={sizes.icon.xl} color={colors.accentLine} />
      {url ? (
        <Image source={{ uri: imageUri(url, { small: !large }) }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.field },
});
