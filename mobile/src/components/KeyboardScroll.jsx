import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

// Leaves room for the error line under the focused field.
const GAP_ABOVE_KEYBOARD = 48;

export function KeyboardRoot({ children }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** A ScrollView that keeps the focused field above the keyboard. */
export function KeyboardScroll(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={GAP_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A View that lifts a bottom sheet or bar above the keyboard. */
export function KeyboardAvoider(props) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
