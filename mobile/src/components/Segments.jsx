import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One choice of two or three. `options` are `{value, label, icon?, color?}`; `color` is a token. */
export function Segments({ label, options, value, onChange, disabled }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onAccent' : 'secondary';
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.part, chosen && { backgroundColor: colors[option.color ?? 'accent'] }]}
          >
            {option.icon && <Icon name={option.icon} size={sizes.icon.sm} color={colors[ink]} />}
            <Text variant="label" color={ink} center style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    // Large text moves a choice to the next line, and so breaks no word.
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.page,
  },
  part: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radii.field - space.xxs,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
