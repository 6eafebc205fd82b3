import { View } from 'react-native';

/**
 * Gives an icon or a number its words. Use it inside a card in place of the card's `label`, which
 * would hide the card's own text from a screen reader and from voice control.
 */
export const Spoken = ({ label, children }) => (
  <View role="img" aria-label={label}>
    {children}
  </View>
);
