import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';

/** All that Home shows of a section with nothing in it. `onPress` leads to where that changes. */
export function EmptyLine({ icon, title, onPress }) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={styles.line} {...(onPress && { onPress })}>
      <Icon name={icon} size={sizes.icon.md} color={colors.muted} />
      <Text color="secondary" style={styles.title}>
        {title}
      </Text>
      {onPress && <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
