import { StyleSheet, unstable_createElement as createElement } from 'react-native';

/** The browser's own date or time field, whose values are already wall-clock strings. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  minimum,
  disabled,
  style,
  textStyle,
}) {
  return createElement('input', {
    type: mode,
    value: value ?? '',
    min: minimum,
    disabled,
    'aria-label': label,
    onChange: (event) => onChange(event.target.value),
    style: [styles.input, textStyle, style],
  });
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'stretch',
    boxSizing: 'border-box',
    flexGrow: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
  },
});
