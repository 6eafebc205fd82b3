import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { PicturePreview } from '../../images/components/PicturePreview';
import { useImagePicker } from '../../images/useImagePicker';

/** The avatar as a button. It shows a `picture` not yet stored, or else the stored `url`. */
export function AvatarPicker({ name, url, picture, disabled, onPicked, onRemove }) {
  const { t } = useTranslation();
  const hasImage = Boolean(picture || url);
  const picker = useImagePicker({ kind: 'avatar', hasImage, onPicked, onRemove });
  const label = t(hasImage ? 'images.avatar.change' : 'images.avatar.add');
  return (
    <>
      <Tappable disabled={disabled} style={styles.button} onPress={picker.open}>
        <View style={styles.centred}>
          {picture ? (
            <PicturePreview picture={picture} style={styles.preview} />
          ) : (
            <Avatar ring size="xxl" name={name} url={url} />
          )}
          {!hasImage && !name?.trim() && (
            <Icon name="account" size={sizes.icon.xl} color={colors.accent} style={styles.blank} />
          )}
          <View style={[styles.centred, styles.badge]}>
            <Icon name="camera" size={sizes.icon.sm} color={colors.onAccent} />
          </View>
        </View>
        <Text variant="label" color="accent">
          {label}
        </Text>
      </Tappable>
      {picker.element}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: space.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  preview: {
    width: sizes.avatar.xxl,
    borderRadius: radii.pill,
    borderWidth: sizes.ring,
    borderColor: colors.accent,
  },
  blank: { position: 'absolute' },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xxs,
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.pill,
    borderWidth: space.xs,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
});
