import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Spoken } from '../../../components/Spoken';
import { Tappable } from '../../../components/Tappable';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { PicturePreview } from '../../images/components/PicturePreview';
import { TeamBanner } from './TeamBanner';

const LOGO_RADIUS = sizes.avatar.xl * sizes.logoCorner;

/**
 * The banner with the logo cut into its edge. `pictures` are ones that the server does not have
 * yet, and `pickers`, each `{open, label}`, make them buttons. Both go by kind. `aside` is a node
 * for the room beside the logo.
 */
export function TeamPictures({ team, pictures, pickers, aside }) {
  return (
    <View>
      <Slot picker={pickers?.banner} worded>
        <TeamBanner team={team} />
        <Unsaved picture={pictures.banner} borderRadius={radii.card} />
      </Slot>
      <View style={styles.foot}>
        <View style={styles.cutOut}>
          <Slot picker={pickers?.logo}>
            <TeamLogo team={team} size="xl" />
            <Unsaved picture={pictures.logo} borderRadius={LOGO_RADIUS} />
          </Slot>
        </View>
        <View style={styles.aside}>{aside}</View>
      </View>
    </View>
  );
}

function Slot({ picker, worded, children }) {
  if (!picker) return <View>{children}</View>;
  const camera = <Icon name="camera" size={sizes.icon.sm} color={colors.accent} />;
  return (
    <Tappable onPress={() => picker.open()}>
      {children}
      <View style={[styles.tag, worded ? styles.worded : styles.corner]}>
        {worded ? (
          <>
            {camera}
            <Text variant="label">{picker.label}</Text>
          </>
        ) : (
          <Spoken label={picker.label}>{camera}</Spoken>
        )}
      </View>
    </Tappable>
  );
}

function Unsaved({ picture, borderRadius }) {
  if (!picture) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.unsaved, { borderRadius }]}>
      <PicturePreview picture={picture} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', gap: space.sm },
  aside: { flex: 1, paddingTop: space.xs + space.xxs },
  cutOut: {
    alignSelf: 'flex-start',
    marginTop: -sizes.avatar.md,
    marginLeft: space.md,
    padding: space.xs,
    borderRadius: LOGO_RADIUS + space.xs,
    backgroundColor: colors.page,
  },
  unsaved: { overflow: 'hidden', backgroundColor: colors.raised },
  // Its fill is solid, so it reads on any picture.
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    padding: space.xs + space.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.sheet,
  },
  worded: { top: space.sm, right: space.sm, paddingHorizontal: space.md },
  corner: { right: -space.sm, bottom: -space.xs },
});
