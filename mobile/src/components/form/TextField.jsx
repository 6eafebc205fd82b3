import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { charCount } from '#rules/text.js';
import { colors, sizes, space, type } from '../../theme/tokens';
import { Text } from '../Text';
import { Field, FieldBox } from './Field';

/** Spread into a field whose text must arrive exactly as typed, such as a username. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/**
 * `max` shows a counter, and never cuts the text short. `trailing` is a node inside the box, and
 * `top` a full-width one above the text. Other props go to the TextInput.
 */
export function TextField({
  ref,
  label,
  hideLabel,
  icon,
  hint,
  error,
  max,
  optional,
  top,
  trailing,
  value,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const { t } = useTranslation();
  const box = useRef(null);
  useImperativeHandle(ref, () => box.current, []);
  const [focused, setFocused] = useState(false);
  const text = String(value ?? '');
  const used = charCount(text);
  const counted = max && (used > 0 || !optional);
  const aside = (counted || optional) && (
    <Text variant="caption" color={used > max ? 'error' : 'muted'}>
      {counted ? t('common.counter', { used, max }) : t('common.optional')}
    </Text>
  );
  return (
    <Field
      label={hideLabel ? null : label}
      aside={aside}
      hint={hint}
      error={error}
      input={box}
      style={style}
    >
      <FieldBox icon={icon} top={top} focused={focused} invalid={Boolean(error)}>
        <TextInput
          ref={box}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          {...input}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * sizes.hairline,
    padding: 0,
    color: colors.text,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
});
