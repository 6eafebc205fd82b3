import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { IconButton } from '../../../components/IconButton';
import { Layer } from '../../../components/layers/Layer';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { isSameCrop, rangeOf } from '../crop';
import { imageErrorText } from '../imageErrorText';
import { KINDS } from '../kinds';
import { isBlurry, makePicture } from '../picture';
import { CropControls } from './CropControls';
import { CropStage } from './CropStage';

/** The whole screen, for framing a photo. `onDone` gets the compressed picture. */
export function CropStep({ kind, photo, onDone, onCancel }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const range = rangeOf(photo, kind);
  // Artwork that someone has cut out is meant to be seen whole.
  const start = photo.isCutOut ? range.widest : range.filling;
  const [crop, setCrop] = useState(start);
  const [{ busy = false, error }, setWork] = useState({});
  const title = t(`images.${kind}.crop`);
  // The frame holds still while its content is being compressed.
  const framing = { crop, range, onChange: (change) => busy || setCrop(change) };

  function finish() {
    setWork({ busy: true });
    makePicture(photo, crop, kind).then(onDone, (failure) => setWork({ error: failure }));
  }

  return (
    <Layer label={title} onClose={() => busy || onCancel()}>
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.top}>
          <IconButton icon="close" label={t('common.cancel')} disabled={busy} onPress={onCancel} />
          <Text variant="title" level={1} center numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="restore"
            label={t('images.reset')}
            disabled={isSameCrop(crop, start)}
            onPress={() => framing.onChange(start)}
          />
        </View>
        <CropStage kind={kind} photo={photo} {...framing} />
        <View style={styles.bottom}>
          <Advice blurry={isBlurry(photo, crop, kind)} />
          <CropControls {...framing} />
          {error ? <Callout tone="error" message={imageErrorText(error)} /> : null}
          <View style={styles.actions}>
            {KINDS[kind].fitsWhole && <FitButton {...framing} />}
            <Button title={t('images.use')} busy={busy} onPress={finish} style={styles.action} />
          </View>
        </View>
      </View>
    </Layer>
  );
}

function FitButton({ crop, range, onChange }) {
  const { t } = useTranslation();
  const isWhole = isSameCrop(crop, range.widest);
  return (
    <Button
      variant="secondary"
      title={t(isWhole ? 'images.fill' : 'images.fit')}
      onPress={() => onChange(isWhole ? range.filling : range.widest)}
      style={styles.action}
    />
  );
}

/** The warning lies over the hint, so that it neither covers the frame nor moves it mid-gesture. */
function Advice({ blurry }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" color="secondary" center>
        {t('images.cropHint')}
      </Text>
      {blurry && (
        <View role="status" style={[StyleSheet.absoluteFill, styles.warning]}>
          <Text variant="caption" color="warning" center>
            {t('images.blurry')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  top: {
    minHeight: sizes.row + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
  warning: { justifyContent: 'center', backgroundColor: colors.page },
  bottom: {
    width: '100%',
    maxWidth: sizes.sheet,
    alignSelf: 'center',
    gap: space.md,
    padding: sizes.gutter,
  },
});
