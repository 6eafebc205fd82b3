import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colors, radii, sizes, tones } from '../../../theme/tokens';
import { lookOf } from '../looks';

export function NoticeIcon({ type }) {
  const { icon, tone } = lookOf(type);
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.disc, { backgroundColor: tint }]}>
      <Icon name={icon} size={sizes.icon.md} color={colors[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
