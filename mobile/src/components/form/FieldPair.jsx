import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Two fields side by side, or one above the other where they do not fit. */
export function FieldPair({ children }) {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
});
