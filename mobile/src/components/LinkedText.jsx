import { Linking, StyleSheet } from 'react-native';
import { Text } from './Text';

// Web addresses only, and in ASCII, so that a link goes where it reads. A sentence's full stop is left out.
const ADDRESS = /(https?:\/\/[\w.~:/?#@!$&*+,;=%-]*[\w/=#-])/i;

/** What someone typed, as a `Text` that can be copied and whose web addresses open. */
export function LinkedText({ children, ...look }) {
  const link = (address, index) => (
    <Text
      key={index}
      role="link"
      variant={look.variant}
      color="accent"
      style={styles.link}
      onPress={() => Linking.openURL(address).catch(() => {})}
    >
      {address}
    </Text>
  );
  return (
    <Text selectable {...look}>
      {children.split(ADDRESS).map((part, index) => (index % 2 ? link(part, index) : part))}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
