// A browser makes room for its own keyboard, so these are plain views.
import { ScrollView, View } from 'react-native';

export function KeyboardRoot({ children }) {
  return children;
}

export function KeyboardScroll(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export function KeyboardAvoider(props) {
  return <View {...props} />;
}
