import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CANVAS, MOTIFS, STRIPES } from '#rules/motifs.js';
import { colorsOf } from '#rules/team-look.js';
import { opacity, radii } from '../../../theme/tokens';
import { imageUri } from '../../../utils/imageUri';

/** A team's banner, or its sport's markings in the team's colour. No text goes on top of it. */
export function TeamBanner({ team }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const { bannerUrl } = team;
  const { bright, deep } = colorsOf(team);
  return (
    <View aria-hidden style={[styles.banner, { backgroundColor: deep }]}>
      {bannerUrl && bannerUrl !== failedUrl ? (
        <Image
          source={{ uri: imageUri(bannerUrl) }}
          onError={() => setFailedUrl(bannerUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
          <Path d={STRIPES} fill={bright} opacity={opacity.stripe} />
          <Path
            d={MOTIFS[team.sport]}
            fill="none"
            stroke={bright}
            strokeWidth={CANVAS.line}
            strokeLinecap="round"
            strokeLinejoin="round"
            opacity={opacity.motif}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    aspectRatio: CANVAS.width / CANVAS.height,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
