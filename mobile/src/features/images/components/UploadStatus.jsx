import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRetryable } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space, tones } from '../../../theme/tokens';
import { imageErrorText } from '../imageErrorText';
import { KINDS } from '../kinds';
import { useUpload } from '../uploads';
import { PicturePreview } from './PicturePreview';

const canRetry = (error) => error.code !== 'gone' && (isRetryable(error) || error.status === 429);

/** The progress of the upload to `url`, or why it failed. Draws nothing when there is none. */
export function UploadStatus({ url }) {
  const { t } = useTranslation();
  const upload = useUpload(url);
  if (!upload) return null;
  const { kind, picture, progress, error, retry, discard } = upload;
  const title = t(`images.${kind}.${upload.status}`);
  const thumbnail = { height: sizes.tile, borderRadius: sizes.tile * KINDS[kind].corner };
  return (
    <View style={[styles.panel, error && styles.failed]}>
      <View style={styles.line}>
        <PicturePreview picture={picture} style={thumbnail} />
        {error ? (
          <View accessible role="alert" style={styles.grow}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{imageErrorText(error)}</Text>
          </View>
        ) : (
          <Progress title={title} percent={Math.round(progress * 100)} />
        )}
      </View>
      {error ? (
        <View style={styles.line}>
          <Button
            compact
            variant="quiet"
            title={t('images.discard')}
            style={styles.grow}
            onPress={discard}
          />
          {canRetry(error) && (
            <Button
              compact
              write
              variant="secondary"
              icon="refresh"
              title={t('common.retry')}
              style={styles.grow}
              onPress={retry}
            />
          )}
        </View>
      ) : null}
    </View>
  );
}

function Progress({ title, percent }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.grow, styles.progress]}
    >
      <View style={styles.line}>
        <Text variant="label" style={styles.grow}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {t('images.percent', { percent })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  failed: { backgroundColor: tones.error.tint },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  progress: { gap: space.sm },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.shimmer },
  done: { height: space.xs, backgroundColor: colors.accent },
});
