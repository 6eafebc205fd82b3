import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colorsOf, initialsOf } from '#rules/team-look.js';
import { colors, fonts, sizes } from '../theme/tokens';
import { imageUri } from '../utils/imageUri';
import { SPORT_ICONS } from '../utils/options';
import { Icon } from './Icon';
import { Text } from './Text';

const SCALE = { initials: 0.38, line: 0.6, icon: 0.55 };

/**
 * A team's logo, or its initials. `size` names a `sizes.avatar` token. It is decoration: put the
 * name beside it.
 */
export function TeamLogo({ team, size = 'md', style }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const side = sizes.avatar[size];
  const { logoUrl } = team;
  const shown = logoUrl && logoUrl !== failedUrl;
  const frame = {
    width: side,
    height: side,
    borderRadius: side * sizes.logoCorner,
    backgroundColor: shown ? colors.card : colorsOf(team).deep,
  };
  return (
    <View aria-hidden style={[styles.frame, frame, style]}>
      {shown ? (
        <Image
          source={{ uri: imageUri(logoUrl, { small: side <= sizes.avatar.lg }) }}
          onError={() => setFailedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Monogram team={team} side={side} />
      )}
    </View>
  );
}

function Monogram({ team, side }) {
  const color = colorsOf(team).bright;
  const initials = initialsOf(team);
  if (!initials) {
    // A side that is only a name has no sport.
    const icon = SPORT_ICONS[team.sport] ?? 'shield-outline';
    return <Icon name={icon} size={side * SCALE.icon} color={color} />;
  }
  const fitted = { color, fontSize: side * SCALE.initials, lineHeight: side * SCALE.line };
  return (
    <Text allowFontScaling={false} style={[styles.initials, fitted]}>
      {initials}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: sizes.hairline,
    borderColor: colors.line,
  },
  initials: { fontFamily: fonts.extraBold },
});
