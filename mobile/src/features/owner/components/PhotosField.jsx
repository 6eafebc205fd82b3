import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_GROUND_PHOTOS } from '#rules/bookings.js';
import { aspectOf } from '#rules/images.js';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { radii, space } from '../../../theme/tokens';
import { GroundPhoto } from '../../grounds/components/GroundPhoto';
import { PicturePreview } from '../../images/components/PicturePreview';
import { useGalleryUploads } from '../../images/uploads';
import { useImagePicker } from '../../images/useImagePicker';
import { photosUrl } from '../queries';
import { PhotoUploads } from './PhotoUploads';

/** `photos` is what `useGroundForm` holds under that name. */
export function PhotosField({ groundId, photos }) {
  const { t } = useTranslation();
  const { kept, added } = photos;
  const picker = useImagePicker({ kind: 'photo', onPicked: photos.add });
  const used = kept.length + added.length + useGalleryUploads(photosUrl(groundId)).length;
  const counter = (
    <Text variant="caption" color="muted">
      {t('common.counter', { used, max: MAX_GROUND_PHOTOS })}
    </Text>
  );
  return (
    <Field label={t('owner.form.photos')} aside={counter} hint={t('owner.form.photosHint')}>
      <View style={styles.grid}>
        {kept.map((path, index) => (
          <Tile key={path} number={index + 1} onRemove={() => photos.drop(path)}>
            <GroundPhoto large url={path} style={styles.photo} />
          </Tile>
        ))}
        {added.map((picture, index) => (
          <Tile
            key={index}
            number={kept.length + index + 1}
            onRemove={() => photos.takeBack(picture)}
          >
            <PicturePreview picture={picture} style={styles.photo} />
          </Tile>
        ))}
      </View>
      <PhotoUploads groundId={groundId} />
      {used < MAX_GROUND_PHOTOS && (
        <Button
          compact
          variant="secondary"
          icon="camera-plus-outline"
          title={t('owner.form.addPhoto')}
          onPress={picker.open}
        />
      )}
      {picker.element}
    </Field>
  );
}

function Tile({ number, onRemove, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      {children}
      <IconButton
        icon="close"
        label={t('owner.form.removePhoto', { number })}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  tile: { width: '50%', padding: space.xs },
  photo: { width: '100%', aspectRatio: aspectOf('photo'), borderRadius: radii.field },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
});
