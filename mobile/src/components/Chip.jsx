import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Chip({ label, icon, selected = false, role = 'checkbox', ...props }) {
  const ink = selected ? 'onAccent' : 'secondary';
  return (
    <Tappable role={role} label={label} aria-checked={selected} style={styles.target} {...props}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.icon.sm} color={colors[ink]} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** `options` are `{value, label, icon?}`. With `multiple`, `value` is an array. */
export function ChipGroup({ label, options, value, onChange, multiple, disabled }) {
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);
  const toggled = (chosen) =>
    value.includes(chosen) ? value.filter((each) => each !== chosen) : [...value, chosen];
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          selected={isChosen(option)}
          disabled={disabled}
          onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1, minWidth: 0 },
});
