import { StyleSheet, Text } from 'react-native';
import glyphs from 'virtual:icon-glyphs';

/** The build keeps only the icons whose names appear as whole string literals in `src/`. */
export function Icon({ name, size, color, style }) {
  return (
    <Text aria-hidden style={[styles.icon, { fontSize: size, lineHeight: size, color }, style]}>
      {glyphs[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});
