import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { aspectOf } from '#rules/images.js';
import { colors, sizes } from '../../../theme/tokens';
import { dragged, frameIn, zoomed, zoomOf } from '../crop';
import { KINDS } from '../kinds';
import { Touchpad } from './Touchpad';

/** The photo beneath a fixed frame, which has the shape that everyone will see. */
export function CropStage({ kind, photo, crop, range, onChange }) {
  const { t } = useTranslation();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const frame = frameIn(stage, aspectOf(kind), sizes.gutter);
  const inFrame = (x, y) => ({ x: x / frame.width, y: y / frame.height });
  const onDrag = ({ x, y }) => onChange((current) => dragged(current, inFrame(x, y)));
  const onZoom = (factor, { x, y }) =>
    onChange((current) => zoomed(current, range, factor, inFrame(x - frame.left, y - frame.top)));
  const borderRadius = frame.height * KINDS[kind].corner;
  return (
    <View style={styles.stage}>
      <View
        style={[
          styles.layer,
          frame,
          { borderRadius, backgroundColor: photo.backing ?? colors.card },
        ]}
      />
      <Image
        aria-hidden
        source={{ uri: photo.uri }}
        resizeMode="stretch"
        // Android would otherwise decode every pixel of a camera photo.
        resizeMethod="resize"
        resizeMultiplier={2}
        style={[styles.layer, placing(crop, range, frame)]}
      />
      <View
        style={[styles.layer, shade(frame, borderRadius, Math.max(stage.width, stage.height))]}
      />
      <View style={[styles.layer, styles.outline, frame, { borderRadius }]} />
      <Touchpad
        accessible
        role="img"
        aria-label={t('images.frame')}
        onLayout={(event) => setStage(event.nativeEvent.layout)}
        style={styles.touch}
        onDrag={onDrag}
        onZoom={onZoom}
      />
    </View>
  );
}

/** Laid out once at zoom 1 and then transformed, so that a gesture never decodes it again. */
function placing(crop, range, frame) {
  const [width, height] = [frame.width / range.filling.width, frame.height / range.filling.height];
  const scale = zoomOf(crop, range);
  const translateX = frame.left + width * (scale * (0.5 - crop.x) - 0.5);
  const translateY = frame.top + height * (scale * (0.5 - crop.y) - 0.5);
  return { left: 0, top: 0, width, height, transform: [{ translateX }, { translateY }, { scale }] };
}

/** A border wide enough to dim the whole stage, whose hole is the frame. */
const shade = (frame, radius, reach) => ({
  left: frame.left - reach,
  top: frame.top - reach,
  width: frame.width + 2 * reach,
  height: frame.height + 2 * reach,
  borderWidth: reach,
  borderRadius: radius + reach,
  borderColor: colors.scrim,
});

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute' },
  outline: { borderWidth: sizes.ring, borderColor: colors.accent },
  touch: { flex: 1 },
});
