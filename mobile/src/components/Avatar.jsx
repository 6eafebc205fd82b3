import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { initialsOf } from '#rules/team-look.js';
import { colors, fonts, radii, sizes } from '../theme/tokens';
import { imageUri } from '../utils/imageUri';
import { Icon } from './Icon';
import { Text } from './Text';

const INITIAL_SCALE = 0.42;
const ICON_SCALE = 0.55;

/** A person's picture, or their initial. It is decoration: put the name beside it. */
export function Avatar({ name, url, size = 'md', ring }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const side = sizes.avatar[size];
  const [initial] = initialsOf({ name: name ?? '' });
  return (
    <View aria-hidden style={[styles.disc, ring && styles.ring, { width: side, height: side }]}>
      {url && url !== failedUrl ? (
        <Image
          source={{ uri: imageUri(url, { small: side <= sizes.avatar.lg }) }}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : initial ? (
        <Text
          color="accent"
          allowFontScaling={false}
          style={[styles.initial, { fontSize: side * INITIAL_SCALE, lineHeight: side * 0.6 }]}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={side * ICON_SCALE} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  ring: { borderWidth: sizes.ring, borderColor: colors.accent },
  initial: { fontFamily: fonts.bold },
});
