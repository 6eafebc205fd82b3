import { Image, StyleSheet, View } from 'react-native';
import { aspectOf } from '#rules/images.js';
import { colors } from '../../../theme/tokens';

const percent = (share) => `${share * 100}%`;

/** Exactly the cropped part of a picture. `style` gives it a width, or fills a frame with it. */
export function PicturePreview({ picture, style }) {
  const { kind, uri, crop, backing } = picture;
  const placing = {
    left: percent(-crop.x / crop.width),
    top: percent(-crop.y / crop.height),
    width: percent(1 / crop.width),
    height: percent(1 / crop.height),
  };
  const frame = { aspectRatio: aspectOf(kind), backgroundColor: backing ?? colors.card };
  return (
    <View aria-hidden style={[styles.frame, frame, style]}>
      <Image source={{ uri }} resizeMode="stretch" style={[styles.image, placing]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
